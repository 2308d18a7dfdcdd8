import { randomUUID } from 'node:crypto';
import { memoryStorage } from '@junk-journal/device-store';
import { LIMITS } from '@junk-journal/records';
import { adding, addingPage, freshElement } from '@junk-journal/rules';
import { expect, it, onTestFinished } from 'vitest';
import { sampleJournal, samplePage, sampleText } from '../../testing/samples';
import { backendOver, openTestDevice } from '../../testing/test-device';
import { startTestServer } from '../../testing/test-server';

const points = Array.from({ length: LIMITS.strokePoints }, (_, at) => [(at % 900) + 0.5, at / 4, 0.55]);
const payload = { brush: 'pen', colour: '#000000', size: 4, opacity: 1, points, breaks: [], seed: 1 };

it('keeps 40 pages of handwriting on a store that refuses large values, and then all writes', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { user, call } = await server.signUp({ isPremium: true });
  const disk = memoryStorage();
  let longest = 2_000_000;
  const write = async (writes) => {
    if (writes.some(({ value }) => (value?.length ?? 0) >= longest)) throw new Error('No room');
    await disk.write(writes);
  };
  const launch = () => openTestDevice(backendOver(call), { storage: { ...disk, write } });
  const journal = sampleJournal(user.id);
  const pages = Array.from({ length: 40 }, () => samplePage(journal.id));
  const contents = ({ store }) =>
    Promise.all(pages.map(async ({ id }) => (await store.readElements(id))[0].payload.points.length));
  const whole = pages.map(() => LIMITS.strokePoints);

  const ink = pages.map(({ id }) =>
    freshElement({ kind: 'stroke', payload }, { id: randomUUID(), pageId: id }),
  );
  await (
    await launch()
  ).store.commit([
    adding('journal', journal),
    ...pages.map((page) => addingPage(page, 'end')),
    ...ink.map((element) => adding('element', element)),
  ]);
  const unsynced = await launch();
  expect(await contents(unsynced)).toEqual(whole);
  await unsynced.sync();

  longest = 0;
  const full = await launch();
  await full.store.commit([adding('element', { ...sampleText(pages[0].id, 'unsaved'), z: 1 })]);
  expect(full.store.snapshot.saveFailure).toBe('No room');
  await expect(full.sync()).rejects.toThrow('No room');
  expect(await contents(await launch())).toEqual(whole);

  // What could not be saved still reached the server.
  longest = 2_000_000;
  const recovered = await launch();
  await recovered.sync();
  expect(await recovered.store.readElements(pages[0].id)).toHaveLength(2);
});
