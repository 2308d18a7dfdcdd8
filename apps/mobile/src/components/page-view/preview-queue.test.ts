import { inPreviewQueue } from './preview-queue';

it('paints the widest waiting preview first, equals in their order, and none that is unwanted', async () => {
  const painted = [];
  const ask = (name, width, signal = new AbortController().signal) =>
    inPreviewQueue(width, signal, async () => painted.push(name));
  const scrolledAway = new AbortController();
  const asked = [
    ask('begun', 180),
    ask('a', 180),
    ask('gone', 360, scrolledAway.signal),
    ask('b', 180),
    ask('open', 780),
  ];
  scrolledAway.abort();
  await Promise.allSettled(asked);
  expect(painted).toEqual(['begun', 'open', 'a', 'b']);
});
