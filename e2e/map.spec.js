import { MAX_PINS } from "@lost-pet-map/core";
import { jpeg } from "../server/src/testing/posts.js";
import {
  loadLongBeachAnimals,
  LONG_BEACH,
  needsRealData,
} from "../server/src/testing/real-data.js";
import { doubleText } from "./support/access.js";
import { button, expect, expectAccessible, test } from "./support/fixtures.js";
import {
  at,
  onList,
  onMap,
  pins,
  recordSearches,
  seed,
  slideTo,
  summary,
} from "./support/map.js";

// Between a chip's outline and the edge of its row.
const CHIP_MARGIN = 8;

const choice = (screen, name) =>
  screen.getByRole("checkbox", { name, exact: true });

test("acceptance 2: radius filter", async ({ server, openApp }) => {
  const [near] = await seed(server, [at(5, 90), at(30, 270)]);
  const page = await openApp(await server.signIn());
  const map = onMap(page);
  await expect(summary(map)).toHaveText("1 pet within 10 km");
  await expect(pins(page)).toHaveAttribute("data-testid", `pin-${near.id}`);

  // The circle follows the thumb, and only letting go asks the server.
  const searches = recordSearches(page);
  await slideTo(map, 50, { hold: true });
  await expect(page.locator(".pet-map-radius")).toHaveText("50 km");
  expect(searches.filter(({ radiusKm }) => radiusKm !== "10")).toEqual([]);
  await page.mouse.up();
  await expect(pins(page)).toHaveCount(2);
  await expect(pins(page).nth(0)).toBeInViewport();
  await expect(pins(page).nth(1)).toBeInViewport();

  await slideTo(map, 10);
  await expect(pins(page)).toHaveCount(1);
  await button(map, "Shorter distance").click();
  await map.getByRole("slider").press("ArrowLeft");
  await expect(summary(map)).toHaveText("1 pet within 8 km");
  expect(searches.filter(({ radiusKm }) => radiusKm !== "10")).toMatchObject([
    { radiusKm: "50" },
  ]);
});

test("acceptance 3: category filter", async ({ server, openApp }) => {
  await seed(server, [
    { ...at(4, 0), category: "lost", breed: "Beagle" },
    { ...at(5, 120), category: "found", species: "cat" },
    { ...at(6, 240), category: "adoption", species: "cat", breed: "Siamese" },
  ]);
  const page = await openApp(await server.signIn());
  await expect(pins(page)).toHaveCount(3);
  await expectAccessible(page);

  await choice(onMap(page), "Adoption").click();
  await expect(pins(page)).toHaveAccessibleName("Adoption, Cat, Siamese, 6 km");
  await expect(pins(page).locator('path[fill="#237032"]')).toBeVisible();

  // The List has the same filters, and its own change them for both.
  await page.getByTestId("tab-list").click();
  const rows = onList(page).getByTestId("post-row");
  await expect(rows).toHaveText([
    /Adoption.*Cat · Siamese6\skm · (just now|1 min ago)/,
  ]);
  await choice(onList(page), "Adoption").click();
  await expect(rows).toHaveCount(3);
  await expectAccessible(page);
  await choice(onList(page), "Dog").click();
  await expect(rows).toHaveText([/Lost.*Dog · Beagle4\skm/]);

  await page.getByTestId("tab-map").click();
  await pins(page).click();
  await expect(page.getByTestId("preview-card")).toContainText(
    /Lost.*Dog · Beagle4\skm · (just now|1 min ago)/,
  );
  await page.getByTestId("preview-post").click();
  await expect(page.getByText("A seeded post.")).toBeVisible();
});

test("on a small phone, a pin on the circle's edge is clear of the chips, in doubled text too", async ({
  server,
  openApp,
}) => {
  await seed(server, [at(9.9, 0)]);
  const page = await openApp(await server.signIn(), {
    viewport: { width: 360, height: 640 },
  });
  const chips = page.getByRole("group", { name: "Category" });
  async function clearance() {
    const { y, height } = await chips.boundingBox();
    // The drawing has room to spare around the pin's head.
    const head = await pins(page).locator("path").last().boundingBox();
    return head.y - (y + height - CHIP_MARGIN);
  }
  await expect(summary(page)).toHaveText("1 pet within 10 km");
  await expect.poll(clearance).toBeGreaterThan(0);
  await doubleText(page);
  await expect.poll(clearance).toBeGreaterThan(0);
});

test("where the cap cuts, the map opens on the nearest pets, and the List draws only its rows in view", async ({
  server,
  openApp,
}) => {
  const crowd = Array.from({ length: MAX_PINS + 1 }, (_, n) =>
    at(0.1 + n / 500, n * 137),
  );
  await seed(server, [...crowd, { ...at(9), category: "found" }]);
  const page = await openApp(await server.signIn());
  await expect(summary(page)).toContainText("Showing the nearest 200");
  await expect
    .poll(() => page.getByTestId("merged-pin").count())
    .toBeGreaterThan(10);

  // Under a post too, where rows that measured nothing would all fit.
  await page.getByTestId("tab-list").click();
  const rows = onList(page).getByTestId("post-row");
  await rows.first().click();
  await expect(page.getByTestId("post-about")).toBeVisible();
  await button(page, "Back").click();
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);

  await page.getByTestId("tab-map").click();
  await choice(onMap(page), "Found").click();
  await expect(pins(page, "found")).toBeInViewport();
});

test("acceptance 11: empty area", async ({ server, openApp }) => {
  await seed(server, [{ ...at(20), species: "cat" }]);
  const page = await openApp(await server.signIn());
  const empty = page.getByText(
    "No pets in this area — widen the distance or create an alert.",
  );
  await expect(empty).toBeVisible();

  await button(page, "Widen to 25 km").click();
  await expect(pins(page)).toHaveCount(1);
  await choice(page, "Dog").click();
  await button(page, "Clear filters").click();
  await expect(pins(page)).toHaveCount(1);
  await choice(page, "Found").click();
  await button(page, "Create an alert").click();
  await expect(page.getByRole("radio", { name: /Lost/ })).toBeVisible();
});

test("a merged pin zooms in, and 30 posts at one point open as a list of 30 (supercluster#103)", async ({
  server,
  openApp,
}) => {
  const pile = Array.from({ length: 30 }, (_, n) => ({
    ...at(3),
    breed: `Number ${n + 1}`,
    createdAt: server.now() - n * 1000,
  }));
  await seed(server, [...pile, { ...at(3.3), category: "found" }]);
  const page = await openApp(await server.signIn());
  await button(page, "31 pets: Lost 30, Found 1").click();
  await expect(pins(page, "found")).toBeInViewport();
  await expect(button(page, "Search this area")).toHaveCount(0);

  await button(page, "30 pets: Lost 30").click();
  const sheet = page.getByTestId("pile-sheet");
  await expect(sheet.getByRole("heading")).toHaveText("30 pets at this spot");
  await expectAccessible(page);
  const last = sheet.getByText("Dog · Number 30");
  await sheet.getByTestId("pile-list").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.click();
  await button(page, "Back").click();
  await expect(last).toBeInViewport();
});

test("Long Beach: the nearest 200 of 23,741 animals, and the pile of 373 at one point", async ({
  server,
  openApp,
}) => {
  test.skip(Boolean(needsRealData.skip), needsRealData.skip);
  const animals = await loadLongBeachAnimals(server.app, {
    photo: await jpeg(),
  });
  const page = await openApp(await server.signIn(), { location: LONG_BEACH });
  await expect(summary(page)).toContainText("Showing the nearest 200");
  const drawn = async () =>
    (await pins(page).count()) +
    (await page.getByTestId("merged-pin").allTextContents()).reduce(
      (sum, count) => sum + Number(count),
      0,
    );
  await expect.poll(drawn).toBe(200);

  const spot = { latitude: 33.8096, longitude: -118.0826 };
  const pile = animals.filter(
    ({ lat, lng }) => lat === spot.latitude && lng === spot.longitude,
  );
  expect(pile).toHaveLength(373);
  await page.context().setGeolocation(spot);
  await button(page, "Go to my location").click();
  await expect(page.getByTestId("place-search")).not.toContainText(
    "Long Beach",
  );
  await button(page, /^200 pets/).click();
  await expect(
    page.getByRole("heading", { name: "200+ pets at this spot" }),
  ).toBeVisible();
  await expect(page.getByText(/Only the newest 200/)).toBeVisible();
  await button(page, "Close").click();

  // The cap cut the pile, so a filter must ask the server for the rest.
  const lost = pile.filter(({ category }) => category === "lost").length;
  await choice(page, "Lost").click();
  await slideTo(onMap(page), 1);
  await expect(summary(page)).toHaveText(/^\d+ pets within 1\skm$/);
  await button(page, `${lost} pets: Lost ${lost}`).click();
  await expect(
    page.getByRole("heading", { name: `${lost} pets at this spot` }),
  ).toBeVisible();
});
