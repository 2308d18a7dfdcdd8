import { startTestServer, type TestServer } from '../src/testing/test-server';
import { act } from './user';
import { verdictOn } from './verdict';
import { World } from './world';

const STEPS = 120;

/** Its pulls come in short pages, so that much happens between two of them. */
export const startSimulationServer = (): Promise<TestServer> =>
  startTestServer({ pullPage: { rows: 12, bytes: 1_000_000 } });

/** One seeded run. It passes when `faults` is empty; `story` tells what happened, an event a line. */
export async function simulate(server: TestServer, seed: number) {
  const world = new World(server, seed, act);
  try {
    await world.begin();
    for (let step = 0; step < STEPS; step++) await world.step();
    const faults = await verdictOn(world);
    return {
      faults,
      story: world.story,
      checked: world.accounts.flatMap(({ ledger }) => ledger.owed()).length,
    };
  } finally {
    await world.end();
  }
}
