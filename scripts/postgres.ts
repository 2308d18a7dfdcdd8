import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import which from 'which';

const DEBIAN = '/usr/lib/postgresql';

export interface Postgres {
  url: string;
  stop(): Promise<void>;
}

function findPrograms(): string | undefined {
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin')) : [];
  const initdb = which.sync('initdb', { nothrow: true, path: [...debian, process.env.PATH].join(delimiter) });
  return initdb ? dirname(initdb) : undefined;
}

/** PostgreSQL refuses to run as root. */
async function ownerIds(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string) => Number((await execa`id ${flag} nobody`).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/**
 * The server at TEST_DATABASE_URL, else a throwaway cluster on a free port, apart from any that the system runs.
 * Undefined where PostgreSQL is not installed.
 */
export async function startPostgres(): Promise<Postgres | undefined> {
  if (process.env.TEST_DATABASE_URL)
    return { url: process.env.TEST_DATABASE_URL, stop: async () => undefined };
  const programs = findPrograms();
  if (!programs) return undefined;

  const [folder, port, password] = [
    await mkdtemp(join(tmpdir(), 'junk-journal-pg-')),
    await getPort(),
    randomUUID(),
  ];
  const owner = await ownerIds();
  if (owner) await chown(folder, owner.uid, owner.gid);
  await writeFile(join(folder, 'password'), password);
  const run = execa({ cwd: folder, ...owner });
  const control = join(programs, 'pg_ctl');
  await run`${join(programs, 'initdb')} -D data -U journal --pwfile password -A password -E UTF8 --no-locale --no-sync`;
  const options = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  await run`${control} start -D data -l log -t 300 -o ${options}`;
  const stopAtOnce = ['stop', '-D', 'data', '-m', 'immediate'];
  // The cluster outlives its parent, and Ctrl+C does not reach it.
  const onInterrupt = () => void stop().finally(() => process.exit(130));
  async function stop(): Promise<void> {
    process.off('SIGINT', onInterrupt).off('SIGTERM', onInterrupt);
    await run(control, stopAtOnce);
    await rm(folder, { recursive: true });
  }
  process.once('SIGINT', onInterrupt).once('SIGTERM', onInterrupt);
  return { url: `postgres://journal:${password}@127.0.0.1:${port}/postgres`, stop };
}
