// Turns the markers' drawings into the images that the phones' map shows. Run it after changing them.
import fs from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { format } from "prettier";
import sharp from "sharp";
import { SPRITES, spriteSvg } from "../app/src/containers/MapCanvas/sprites.js";

const require = createRequire(import.meta.url);
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const FOLDER = path.join(import.meta.dirname, "../app/assets/markers");
const SCALES = { "": 1, "@2x": 2, "@3x": 3 };

const fonts = {
  icons: "Material Design Icons",
  digits: "Open Sans SemiBold",
  codes: require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`),
};

// Writing once with a font file makes it known to the SVG renderer too.
for (const file of [
  `${ICONS}/Fonts/MaterialCommunityIcons.ttf`,
  "@expo-google-fonts/open-sans/600SemiBold/OpenSans_600SemiBold.ttf",
])
  await sharp({
    text: { text: "0", fontfile: require.resolve(file) },
  }).toBuffer();

await fs.rm(FOLDER, { recursive: true, force: true });
await fs.mkdir(FOLDER);
const names = Object.keys(SPRITES);
for (const name of names)
  for (const [suffix, scale] of Object.entries(SCALES))
    await sharp(Buffer.from(spriteSvg(name, fonts)), { density: 72 * scale })
      .png({ palette: true })
      .toFile(path.join(FOLDER, `${name}${suffix}.png`));

const index = `// Written by scripts/draw-markers.js.
export default {${names.map((name) => `"${name}": require("./${name}.png")`)}};`;
await fs.writeFile(
  path.join(FOLDER, "index.js"),
  await format(index, { parser: "babel" }),
);
