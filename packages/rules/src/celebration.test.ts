import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { applyToRecord } from './apply-change';
import { celebrationTurn, introducingDevice } from './celebration';
import { freshPreferences } from './daily';

const togglesOf = ({ before, after }) =>
  ['celebrated', 'devices', 'claims'].flatMap((field) =>
    (after[field] ?? [])
      .filter((member) => !before[field]?.includes(member))
      .map((member) => ({ version: 1, at: '', body: { type: 'toggle', field, member, present: true } })),
  );

function account(deviceCount) {
  let server = freshPreferences(randomUUID());
  const celebrations = [];
  const devices = Array.from({ length: deviceCount }, () => {
    const deviceId = randomUUID();
    let [pulled, queue, pushed] = [server, [], 0];
    const shown = () => queue.reduce(applyToRecord, pulled);
    const save = (edits) => queue.push(...edits.flatMap(togglesOf));
    return {
      open: () => save(introducingDevice(shown(), deviceId)),
      look() {
        const { edits, days } = celebrationTurn(shown(), [3], { deviceId, isConfirmed: queue.length === 0 });
        save(edits);
        if (days) celebrations.push(days);
      },
      push: () => ([server, pushed] = [queue.slice(pushed).reduce(applyToRecord, server), queue.length]),
      pull: () => ([pulled, queue, pushed] = [server, queue.slice(pushed), 0]),
    };
  });
  const all = (...steps) => steps.forEach((step) => devices.forEach((device) => device[step]()));
  all('open', 'push', 'pull');
  return { devices, all, celebrations };
}

it('celebrates at once on an only device that is offline', () => {
  const { all, celebrations } = account(1);
  all('look', 'look');
  expect(celebrations).toEqual([3]);
});

it('celebrates exactly once, however several devices look, push and pull', () => {
  const steps = fc.array(fc.tuple(fc.nat(), fc.constantFrom('look', 'push', 'pull')), { size: 'medium' });
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 4 }), steps, (deviceCount, turns) => {
      const { devices, all, celebrations } = account(deviceCount);
      for (const [at, step] of turns) devices[at % deviceCount][step]();
      all('look', 'push', 'pull', 'look');
      expect(celebrations).toEqual([3]);
    }),
    { seed: 7, numRuns: 500 },
  );
});
