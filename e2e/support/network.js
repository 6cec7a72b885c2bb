/** Holds back the requests that match, until the function that it gives is called. */
export async function holdBack(page, pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

/** Airplane mode, once the icons' font has come: cut short, its loading is an error in the page. */
export async function goOffline(page) {
  await page.waitForFunction(() =>
    [...document.fonts].some(
      ({ family, status }) => /material/i.test(family) && status === "loaded",
    ),
  );
  await page.context().setOffline(true);
}
