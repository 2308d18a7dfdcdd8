// What a person never outruns, but a test on a loaded machine can.

/** Runs in the page. A toast's 4 or 8 seconds can pass between two steps on a loaded machine, so it gets ten minutes. */
export function keepToasts() {
  const patient =
    (schedule) =>
    (run, delay, ...rest) =>
      schedule(run, delay === 4000 || delay === 8000 ? 600_000 : delay, ...rest);
  let current = patient(globalThis.setTimeout);
  // Playwright's clock puts in a timer of its own.
  Object.defineProperty(globalThis, 'setTimeout', {
    configurable: true,
    get: () => current,
    set: (schedule) => (current = patient(schedule)),
  });
}

/** Runs in the page. Gives it `storageIdle`, which waits out the open transactions and those that follow from them. */
function watchStorage() {
  const open = new Set();
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...parts) {
    const begun = transaction.apply(this, parts);
    const ended = new Promise((resolve) => {
      for (const type of ['complete', 'abort']) begun.addEventListener(type, resolve);
    }).then(() => open.delete(ended));
    open.add(ended);
    return begun;
  };
  globalThis.storageIdle = async () => {
    while (open.size > 0) {
      await Promise.all(open);
      // Not a timer, since the test may have stopped the clock.
      await new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = resolve;
        port2.postMessage(null);
      });
    }
  };
}

/** An action shows at once and is stored a moment later. `goto` and `reload` wait for that moment. */
export async function storeBeforeLeaving(context) {
  await context.addInitScript(watchStorage);
  context.on('page', (page) => {
    for (const method of ['goto', 'reload']) {
      const leave = page[method].bind(page);
      page[method] = async (...parts) => {
        await page.evaluate(() => globalThis.storageIdle?.());
        return leave(...parts);
      };
    }
  });
}
