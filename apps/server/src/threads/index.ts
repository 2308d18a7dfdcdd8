import { Tinypool, type Options } from 'tinypool';
import { LAYOUT } from '../layout';
import type * as artist from './artist';
import type * as painter from './painter';
import type * as passwords from './passwords';

// Work that would hold up every other request is done on threads, which start when they are first needed.

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

type Job = (task: never) => Promise<unknown>;

/** In a checkout a thread runs TypeScript, and does not inherit the main thread's loader. */
function loaderFor(filename: string): string[] {
  if (!filename.endsWith('.ts')) return [];
  const registering = `import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))}; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(registering)}`];
}

function threadsFor<Jobs extends Record<string, Job>>(file: string, options: Options) {
  const filename = LAYOUT.thread(file);
  const pool = new Tinypool({
    execArgv: loaderFor(filename),
    minThreads: 0,
    useAtomics: false,
    ...options,
  });
  // With the file named by each task, one that fails to load fails the task. Named by the pool, it would leave it waiting.
  return <Name extends keyof Jobs & string>(name: Name) =>
    ((task: unknown) => pool.run(task, { filename, name })) as unknown as Jobs[Name];
}

const onArtist = threadsFor<typeof artist>('artist', {
  maxThreads: 1,
  concurrentTasksPerWorker: 2,
  idleTimeout: DAY,
});
// Previews are seldom painted, and Skia's memory goes with its thread.
const onPainter = threadsFor<typeof painter>('painter', { maxThreads: 1, idleTimeout: 5 * MINUTE });
const onPasswords = threadsFor<typeof passwords>('passwords', { maxThreads: 2, idleTimeout: DAY });

export const drawBuiltIn = onArtist('drawBuiltIn');
export const wakeArtist = onArtist('wake');
export const paintPage = onPainter('paintPage');
export const hashSecret = onPasswords('hashSecret');
export const secretMatches = onPasswords('secretMatches');
