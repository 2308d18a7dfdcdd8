import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createBackend } from '@junk-journal/backend-client';
import { execa, type ResultPromise } from 'execa';
import { readyUrl } from './ready-url';
import { createPostgresDatabase } from './test-database';

const SERVER_FOLDER = fileURLToPath(new URL('../..', import.meta.url));

/** A data folder and a database (embedded, without `postgresUrl`) for real processes of the command. */
export async function createDeployment(postgresUrl?: string, settings: Record<string, string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'junk-journal-'));
  const database = postgresUrl ? await createPostgresDatabase(postgresUrl) : undefined;
  const env = {
    INIT_CWD: folder,
    PORT: '0',
    DATABASE_URL: database?.url,
    WEB_DIR: 'none',
    ADMIN_DIR: 'none',
    DRAW_AHEAD: 'false',
    ...settings,
  };
  const options = { cwd: SERVER_FOLDER, env, extendEnv: false, all: true, reject: false } as const;
  const started: ResultPromise[] = [];

  function run(...words: string[]) {
    const child = execa(process.execPath, ['--import', 'tsx', 'src/main.ts', ...words], options);
    started.push(child);
    return child;
  }

  return {
    folder,
    databaseUrl: database?.url,
    run,
    async serve() {
      const child = run();
      const url = await readyUrl(child.all);
      return { url, stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), child) };
    },
    async remove(): Promise<void> {
      for (const child of started) child.kill('SIGKILL');
      await Promise.all(started);
      await database?.drop();
      await rm(folder, { recursive: true });
    },
  };
}

export const backendAt = (url: string, token?: string) =>
  createBackend({ baseUrl: `${url}/api`, getToken: () => token, onUnauthorized() {}, timeoutMs: 120_000 });

export async function signUpAt(url: string) {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  return { ...(await backendAt(url).signUp(credentials)), credentials };
}
