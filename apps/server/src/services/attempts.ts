import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { lt, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { attempts } from '../db/schema';
import { sha256 } from '../lib/hash';

const hasEnded = lt(attempts.endsAt, sql`now()`);

async function countAttempt(db: Db, key: string, windowMs: number) {
  const endsAt = sql`now() + ${windowMs}::int * interval '1 millisecond'`;
  const [counted] = await db
    .insert(attempts)
    .values({ key: sha256(key), count: 1, endsAt })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${hasEnded} then 1 else ${attempts.count} + 1 end`,
        endsAt: sql`case when ${hasEnded} then ${endsAt} else ${attempts.endsAt} end`,
      },
    })
    .returning({
      current: attempts.count,
      ttl: sql`1000 * extract(epoch from ${attempts.endsAt} - now())`.mapWith(Number),
    });
  return counted;
}

/** A store for `@fastify/rate-limit`, with one count for each route and caller. */
export const attemptStoreOn = (db: Db): FastifyRateLimitStoreCtor =>
  class AttemptStore implements FastifyRateLimitStore {
    private route = '';

    incr(...[caller, done, windowMs]: Parameters<FastifyRateLimitStore['incr']>): void {
      countAttempt(db, `${this.route} ${caller}`, windowMs).then((counted) => done(null, counted), done);
    }

    child(options: object): AttemptStore {
      const store = new AttemptStore();
      store.route = (options as { routeInfo: { url: string } }).routeInfo.url;
      return store;
    }
  };

export async function forgetOldAttempts(db: Db): Promise<void> {
  await db.delete(attempts).where(hasEnded);
}
