/** Stops an installed clock. It can only be stopped ahead of its own time, which runs on while this is asked. */
export const stopClock = async (page) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
