import type { FeatureRequest, RequestForm, RequestQuery, RequestStatus } from '@junk-journal/records';
import dayjs from 'dayjs';
import { and, count, desc, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { featureRequests, votes } from '../db/schema';
import { HttpProblem, notFound } from '../lib/problems';
import { storableText } from '../lib/storable-text';

const REQUESTS_PER_DAY = 50;

const NEWEST_FIRST = [desc(featureRequests.createdAt), featureRequests.id];
const ORDERS = { votes: [desc(sql`vote_count`), ...NEWEST_FIRST], newest: NEWEST_FIRST };

/** Votes are counted before the join, in one pass over their key's index. */
function withVotes(db: Db, userId: string) {
  const tally = db
    .select({ requestId: votes.requestId, total: count().as('total') })
    .from(votes)
    .groupBy(votes.requestId)
    .as('tally');
  return db
    .select({
      request: featureRequests,
      voteCount: sql`coalesce(${tally.total}, 0)`.mapWith(Number).as('vote_count'),
      voted: sql<boolean>`${votes.userId} is not null`,
    })
    .from(featureRequests)
    .leftJoin(tally, eq(tally.requestId, featureRequests.id))
    .leftJoin(votes, and(eq(votes.requestId, featureRequests.id), eq(votes.userId, userId)));
}

const shown = ({ request, ...tally }: Awaited<ReturnType<typeof withVotes>>[number]): FeatureRequest => ({
  ...request,
  ...tally,
  createdAt: request.createdAt.toISOString(),
});

async function readRequest(db: Db, userId: string, id: string): Promise<FeatureRequest> {
  const [row] = await withVotes(db, userId).where(eq(featureRequests.id, id));
  if (!row) throw notFound('request');
  return shown(row);
}

export async function listRequests(db: Db, userId: string, { sort, limit, offset }: RequestQuery) {
  const rows = await withVotes(db, userId)
    .orderBy(...ORDERS[sort])
    .limit(limit)
    .offset(offset);
  return { items: rows.map(shown), total: await db.$count(featureRequests) };
}

export async function createRequest(
  db: Db,
  authorId: string,
  { title, body }: RequestForm,
): Promise<FeatureRequest> {
  const sinceYesterday = gt(featureRequests.createdAt, dayjs().subtract(1, 'day').toDate());
  if (
    (await db.$count(featureRequests, and(eq(featureRequests.authorId, authorId), sinceYesterday))) >=
    REQUESTS_PER_DAY
  ) {
    throw new HttpProblem(429, 'too-many-requests', `You can post ${REQUESTS_PER_DAY} requests a day`);
  }
  const id = crypto.randomUUID();
  await db
    .insert(featureRequests)
    .values({ id, authorId, title: storableText(title), body: storableText(body) });
  return readRequest(db, authorId, id);
}

export async function setVote(
  db: Db,
  userId: string,
  requestId: string,
  voted: boolean,
): Promise<FeatureRequest> {
  if ((await db.$count(featureRequests, eq(featureRequests.id, requestId))) === 0) throw notFound('request');
  if (voted) await db.insert(votes).values({ requestId, userId }).onConflictDoNothing();
  else await db.delete(votes).where(and(eq(votes.requestId, requestId), eq(votes.userId, userId)));
  return readRequest(db, userId, requestId);
}

export async function setRequestStatus(db: Db, userId: string, id: string, status: RequestStatus) {
  await db.update(featureRequests).set({ status }).where(eq(featureRequests.id, id));
  return readRequest(db, userId, id);
}
