/** Real touch input, through the DevTools protocol. Points are `{x, y}`, one for each finger. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ id, ...point })),
    });
  let held = [];

  const fingers = {
    async down(...points) {
      held = [...held, ...points];
      await send('touchStart', held);
    },
    async moveTo(points, steps = 10) {
      const from = held;
      for (let step = 1; step <= steps; step++) {
        const between = (a, b) => a + ((b - a) * step) / steps;
        held = points.map(({ x, y }, at) => ({ x: between(from[at].x, x), y: between(from[at].y, y) }));
        await send('touchMove', held);
      }
    },
    async up() {
      held = [];
      await send('touchEnd', []);
    },
    async drag(from, to, steps = 10) {
      await fingers.down(from);
      await fingers.moveTo([to], steps);
      await fingers.up();
    },
    /** Comes to rest before it lifts. Chromium takes a flick for a fling, and spends the next tap on stopping it. */
    async place(from, to, steps = 10) {
      await fingers.down(from);
      await fingers.moveTo([to], steps);
      await page.waitForTimeout(200);
      await fingers.up();
    },
  };
  return fingers;
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
