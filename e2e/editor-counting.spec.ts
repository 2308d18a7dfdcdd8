import {
  expectColour,
  nextFrames,
  openEditor,
  pagePoints,
  savedElements,
  seedPage,
  shape,
  takeBrush,
  words,
} from './support/editor';
import { button, expect, test } from './support/fixtures';
import { centreOf, fingersOn } from './support/touch';

/** Runs in the page before the app does. The header is left out, since a poll of the server can change its sign. */
function startCounting() {
  const counts = (window.counts = { renders: 0, writes: 0, paintings: 0 });
  const count = (owner, method, name) => {
    const original = owner[method];
    owner[method] = function (...parts) {
      counts[name] += 1;
      return original.apply(this, parts);
    };
  };
  for (const method of ['put', 'add', 'delete']) count(IDBObjectStore.prototype, method, 'writes');
  count(Storage.prototype, 'setItem', 'writes');
  count(window, 'createImageBitmap', 'paintings');
  count(ImageBitmapRenderingContext.prototype, 'transferFromImageBitmap', 'paintings');

  // React gives a fibre a new first child whenever anything beneath it has rendered.
  const lastChildren = new Map();
  function visit(first) {
    for (let fibre = first; fibre; fibre = fibre.sibling) {
      const id = fibre.stateNode?.dataset?.testid;
      if (id !== 'page-desk' && id !== 'tray') visit(fibre.child);
      else if (lastChildren.get(id) !== fibre.child) {
        counts.renders += 1;
        lastChildren.set(id, fibre.child);
      }
    }
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
}

test(
  'a drag, a turn, a zoom and a line cause no render, no write and no repaint',
  { tag: '@editor' },
  async ({ account, device }) => {
    const things = Array.from({ length: 60 }, (_, at) => {
      const spot = { x: 90 + (at % 10) * 100, y: 900 + Math.floor(at / 10) * 80 };
      return at % 2 ? shape({ fill: '#88ccaa' }, spot) : words(`Note ${at}`, {}, spot);
    });
    things.splice(33, 0, shape({}, { x: 300, y: 300 }));
    const { pageId } = await seedPage(account, things);
    const page = await device();
    await page.addInitScript(startCounting);
    await openEditor(page, pageId);
    const [at, fingers] = [await pagePoints(page), await fingersOn(page)];
    const counts = () => page.evaluate(() => ({ ...window.counts }));
    const since = async (before) =>
      Object.fromEntries(Object.entries(await counts()).map(([name, now]) => [name, now - before[name]]));
    async function expectFreeMoves(points) {
      await expect(button(page, 'Sync: Saved')).toBeVisible();
      await nextFrames(page);
      const before = await counts();
      await fingers.moveTo(points, 30);
      await nextFrames(page);
      expect(await since(before)).toEqual({ renders: 0, writes: 0, paintings: 0 });
      await fingers.up();
      return before;
    }

    await fingers.down(at(300, 300));
    await fingers.moveTo([at(700, 300)], 2);
    await expectColour(page, 300, 300, '#ffffff');
    const beforeDrop = await expectFreeMoves([at(600, 500)]);
    await expect.poll(async () => (await savedElements(account, pageId))[33].y).toBeCloseTo(500, 0);
    // The counters do count: the drop shows in each of them.
    expect(Math.min(...Object.values(await since(beforeDrop)))).toBeGreaterThan(0);

    await fingers.down(await centreOf(page.getByTestId('handle-turn')));
    await expectFreeMoves([at(900, 500)]);
    await expect.poll(async () => (await savedElements(account, pageId))[33].rotation).toBe(90);

    await takeBrush(page, 'Pen');
    await expect(page.getByRole('radio').locator('img')).toHaveCount(6);
    await fingers.down(at(100, 100));
    await expectFreeMoves([at(1000, 1300)]);
    await expect.poll(() => savedElements(account, pageId)).toHaveLength(62);

    await fingers.down(at(500, 700), at(600, 800));
    await expectFreeMoves([at(400, 600), at(700, 900)]);
  },
);
