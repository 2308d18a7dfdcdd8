import { DeviceStore } from '@junk-journal/device-store';
import { inverted } from '@junk-journal/rules';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import * as undoing from '../../../packages/device-store/src/undoable';
import * as elementMerge from '../../../packages/rules/src/element-merge';
import * as provenance from '../../../packages/rules/src/provenance';
import { RowSet } from '../src/services/sync/row-set';
import { simulate, startSimulationServer } from './simulate';

let server;
beforeAll(async () => void (server = await startSimulationServer()));
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.close());

describe('three devices in a storm', { timeout: 600_000 }, () => {
  it('lose nothing and end up agreeing', async () => {
    let checkedInAll = 0;
    for (let seed = 1; seed <= 10; seed++) {
      const { faults, checked } = await simulate(server, seed);
      expect(faults, `seed ${seed}`).toEqual([]);
      checkedInAll += checked;
    }
    expect(checkedInAll).toBeGreaterThan(50);
  });

  const { mergeElement } = elementMerge;
  const WITHOUT = {
    'a delete covering only what was seen': () =>
      vi.spyOn(provenance, 'hasUnseenWork').mockReturnValue(false),
    'late work restoring what was deleted': () => vi.spyOn(provenance, 'restores').mockReturnValue(false),
    'the losing write staying as a copy': () =>
      vi
        .spyOn(elementMerge, 'mergeElement')
        .mockImplementation((...args) => mergeElement(...args).slice(0, 1)),
    'refused changes being kept': () =>
      vi.spyOn(DeviceStore.prototype, 'hold').mockImplementation(function (refusals) {
        return this.drop(refusals.map(({ changeId }) => changeId));
      }),
    'undo sparing another device’s work': () => vi.spyOn(undoing, 'undoable').mockImplementation(inverted),
  };

  async function someRunShows(kind) {
    for (let seed = 1; seed <= 100; seed++) {
      if ((await simulate(server, seed)).faults.some((fault) => fault.startsWith(kind))) return true;
    }
    return false;
  }

  it.each(Object.keys(WITHOUT))('lose work without %s', async (rule) => {
    WITHOUT[rule]();
    expect(await someRunShows('lost')).toBe(true);
  });

  it('apply a change twice without receipts', async () => {
    const { load } = RowSet.prototype;
    vi.spyOn(RowSet.prototype, 'load').mockImplementation(function (ids) {
      return load.call(this, ids);
    });
    expect(await someRunShows('twice')).toBe(true);
  });
});
