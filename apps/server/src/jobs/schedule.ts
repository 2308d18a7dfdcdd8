import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { safeToLog } from '../lib/problems';
import { forgetOldAttempts } from '../services/attempts';
import { accountsToPurge, purgeAccount } from './purge';

const FIRST_RUN_MS = 60_000;
const INTERVAL_MS = 60 * 60_000;

/** Runs the housekeeping soon after the start and then hourly. Closing the app waits for the step under way. */
export function scheduleJobs(app: FastifyInstance, database: Database): void {
  const stopping = new AbortController();
  const { signal } = stopping;
  const report = (error: unknown) => app.log.error(safeToLog(error));

  async function keepHouse(): Promise<void> {
    const now = new Date();
    for (const userId of await accountsToPurge(app.db, now)) {
      if (signal.aborted) return;
      await purgeAccount(app.db, app.settings, userId, now).catch(report);
    }
    await forgetOldAttempts(app.db);
    await database.vacuum?.();
  }

  async function run(): Promise<void> {
    for (
      let delay = FIRST_RUN_MS;
      await sleep(delay, true, { signal }).catch(() => false);
      delay = INTERVAL_MS
    ) {
      await keepHouse().catch(report);
    }
  }

  const running = run();
  app.addHook('preClose', async () => {
    stopping.abort();
    await running;
  });
}
