import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { simulate, startSimulationServer } from './simulate';

interface Outcome {
  seed: number;
  faults: string[];
  checked: number;
}

const count = z.coerce.number().int().min(1);
const text = { type: 'string' } as const;
const { data: options, error } = z
  .object({
    runs: count.default(200),
    seed: count.default(1),
    jobs: count.default(availableParallelism()),
    job: count.optional(),
  })
  .safeParse(parseArgs({ options: { runs: text, seed: text, jobs: text, job: text } }).values);
if (error) {
  console.error(`${z.prettifyError(error)}\nUsage: npm run soak -- [--runs N] [--seed FIRST] [--jobs N]`);
  process.exit(2);
}
const { runs, seed: firstSeed, job } = options;
const jobs = Math.min(options.jobs, runs);

async function runShare(share: number): Promise<void> {
  const server = await startSimulationServer();
  for (let seed = firstSeed + share - 1; seed < firstSeed + runs; seed += jobs) {
    const { faults, story, checked } = await simulate(server, seed);
    if (runs === 1) console.log(story.join('\n'));
    process.send?.({ seed, faults, checked } satisfies Outcome);
    if (seed % 25 === 0) await server.app.db.execute(sql`vacuum`);
  }
  await server.close();
  process.disconnect();
}

async function runAll(): Promise<void> {
  const outcomes: Outcome[] = [];
  const started = Date.now();
  const children = Array.from({ length: jobs }, (_, index) =>
    fork(fileURLToPath(import.meta.url), [...process.argv.slice(2), `--job=${index + 1}`]).on(
      'message',
      (outcome: Outcome) => {
        outcomes.push(outcome);
        if (outcome.faults.length > 0) console.log(`Seed ${outcome.seed}: ${outcome.faults.join('; ')}`);
        if (outcomes.length % 100 === 0) console.log(`${outcomes.length} of ${runs} runs`);
      },
    ),
  );
  await Promise.all(children.map((child) => once(child, 'close')));

  const passed = outcomes.filter(({ faults }) => faults.length === 0).length;
  const checked = outcomes.reduce((sum, outcome) => sum + outcome.checked, 0);
  console.log(
    `${passed} of ${runs} runs passed in ${Math.round((Date.now() - started) / 1000)} s; ${checked} pieces of work were checked.`,
  );
  if (passed === runs) return;
  console.log('To read one run’s story: npm run soak -- --runs 1 --seed N');
  process.exitCode = 1;
}

await (job ? runShare(job) : runAll());
