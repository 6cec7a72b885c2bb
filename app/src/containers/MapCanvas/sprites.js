// The markers' drawings. The web map shows them as they are, and scripts/draw-markers.js turns
// them into the phones' images, so this file imports only what plain Node can load.
import { CATEGORIES, SPECIES } from "@lost-pet-map/core";
import { CATEGORY_ICONS, PET_COLORS, SPECIES_ICONS } from "../../theme/pets.js";

const WHITE = PET_COLORS.onColor;
const INK = "#22344f";
const DEVICE_BLUE = "#1a73e8";
const CHOSEN_SCALE = 1.3;
const DISC_SIZE = 48;

export const DIGIT_WIDTH = 7.7;

const disc = (x, y, radius, fill, more = "") =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${more}/>`;

/** `draw(pen)` gives the shapes. `pen.glyph` and `pen.number` write with the app's fonts. */
const sprite = ([width, height], anchor, draw, scale = 1) => ({
  width: Math.round(width * scale),
  height: Math.round(height * scale),
  anchor,
  viewBox: `0 0 ${width} ${height}`,
  draw,
});

const round = (draw) =>
  sprite([DISC_SIZE, DISC_SIZE], { x: 0.5, y: 0.5 }, draw);

// Every pin stands on its point with its head at one height, so one spacing keeps them all apart.
const standing = (draw, scale) =>
  sprite([48, 54], { x: 0.5, y: 51 / 54 }, draw, scale);
const body = (outline, color) =>
  `<ellipse cx="24" cy="51" rx="6" ry="2.4" fill="${INK}" opacity=".28"/>
  <path d="${outline}" transform="translate(0 .8)" fill="none" stroke="${INK}" stroke-width="4.4" stroke-linejoin="round" opacity=".16"/>
  <path d="${outline}" fill="${color}" stroke="${WHITE}" stroke-width="2.2" stroke-linejoin="round"/>`;

const DROP = "M24 50C21 44 7 37 7 23a17 17 0 0 1 34 0c0 14-14 21-17 27z";
const BALLOON = "M24 50l-6-7.2a19.7 19.7 0 1 1 12 0z";
const drop = (color, face, scale) =>
  standing((pen) => body(DROP, color) + face(pen), scale);

function petSprites(name, color, badge) {
  return SPECIES.flatMap((species) => {
    const face = ({ glyph }) =>
      glyph(SPECIES_ICONS[species], 23.5, 24, 21, WHITE) +
      disc(38.5, 9.5, 8, WHITE, `stroke="${color}" stroke-width="1.2"`) +
      glyph(badge, 38.5, 9.3, 11, color);
    return [
      [`${name}-${species}`, drop(color, face)],
      [`${name}-${species}-chosen`, drop(color, face, CHOSEN_SCALE)],
    ];
  });
}

// Equal arcs, whatever the shares, so that one lost pet among a hundred others still shows.
function ring(categories) {
  const radius = 16.3;
  const arc = (2 * Math.PI * radius) / categories.length;
  const gap = categories.length > 1 ? 2 : 0;
  const arcs = categories.map((category, at) =>
    disc(
      24,
      24,
      radius,
      "none",
      `stroke="${PET_COLORS[category]}" stroke-width="5" stroke-dasharray="${arc - gap} 200" transform="rotate(${(360 * at) / categories.length - 87} 24 24)"`,
    ),
  );
  return standing(() => body(BALLOON, WHITE) + arcs.join(""));
}

const MIXES = CATEGORIES.reduce(
  (mixes, category) => [
    ...mixes,
    [category],
    ...mixes.map((mix) => [...mix, category]),
  ],
  [],
);

export const ringSprite = (categories) => `ring-${categories.join("-")}`;
export const pinSprite = ({ category, species, status }, chosen) =>
  `${status === "found" ? "located" : category}-${species}${chosen ? "-chosen" : ""}`;
export const drawCount = (pen, count) => pen.number(count, 24, 24, 13.5, INK);

export const SPRITES = Object.fromEntries([
  ...CATEGORIES.flatMap((category) =>
    petSprites(category, PET_COLORS[category], CATEGORY_ICONS[category]),
  ),
  ...petSprites("located", PET_COLORS.lost, "check-bold"),
  ...MIXES.map((mix) => [ringSprite(mix), ring(mix)]),
  ...[..."0123456789"].map((digit) => [
    `digit-${digit}`,
    standing((pen) => drawCount(pen, digit)),
  ]),
  [
    "spot",
    drop(INK, ({ glyph }) => glyph("paw", 24, 23, 20, WHITE), CHOSEN_SCALE),
  ],
  [
    "centre",
    round(
      () =>
        disc(24, 24, 7, WHITE) +
        disc(24, 24, 4, WHITE, `stroke="${INK}" stroke-width="3"`),
    ),
  ],
  [
    "device",
    round(
      () =>
        disc(24, 24, 17, DEVICE_BLUE, 'opacity=".18"') +
        disc(24, 24, 9, WHITE) +
        disc(24, 24, 6.5, DEVICE_BLUE),
    ),
  ],
]);

/** A sprite as SVG. `fonts` gives the two families' names, and `codes` each glyph's code point. */
export function spriteSvg(name, { icons, digits, codes }, count) {
  const write = (font, text, x, y, size, fill) =>
    `<text x="${x}" y="${y}" font-family="${font}" font-size="${size}" fill="${fill}" text-anchor="middle">${text}</text>`;
  // The fractions take each font from its middle to its baseline.
  const pen = {
    glyph: (glyph, x, y, size, fill) =>
      write(icons, `&#${codes[glyph]};`, x, y + size * 0.375, size, fill),
    number: (text, x, y, size, fill) =>
      write(digits, text, x, y + size * 0.36, size, fill),
  };
  const { width, height, viewBox, draw } = SPRITES[name];
  return `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" width="${width}" height="${height}" viewBox="${viewBox}">${draw(pen)}${count ? drawCount(pen, count) : ""}</svg>`;
}
