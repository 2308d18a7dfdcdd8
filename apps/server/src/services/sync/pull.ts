import type { Gone, PullReply } from '@junk-journal/records';
import { dailyJournalId, dailyPageId } from '@junk-journal/rules';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { syncedRows, type UserRow } from '../../db/schema';
import { builtOnce } from '../../lib/prepared';
import type { Settings } from '../../settings';
import { toUser } from '../accounts';
import { eraOf, rewoundTo } from './rewinds';

const { ownerId, id, entity, parentId, record, binnedAt } = syncedRows;

/** A row's record as it is stored, or null where a device should forget it. */
const sentRecord = sql<string | null>`
  case when ${entity} <> 'element' or ${binnedAt} is null then ${record}::text end`;

type SentRow = Pick<Gone, 'entity' | 'id'> & { parentId: string | null; json: string | null };

/** A `PullReply` as text. Records go out as they are stored, unparsed. */
function replyText(
  found: SentRow[],
  user: UserRow,
  position: Pick<PullReply, 'cursor' | 'more' | 'rewoundTo'>,
): string {
  const rows = found.flatMap((row) => (row.json ? `{"entity":"${row.entity}","record":${row.json}}` : []));
  const gone = found
    .filter((row) => !row.json)
    .map((row): Gone => ({
      entity: row.entity,
      id: row.id,
      pageId: row.entity === 'element' ? row.parentId : null,
    }));
  return `{"rows":[${rows.join()}],${JSON.stringify({ gone, ...position, era: eraOf(user), user: toUser(user) }).slice(1)}`;
}

const rowsSince = builtOnce((db) => {
  const [owner, since, maxRows, maxBytes] = ['ownerId', 'since', 'rows', 'bytes'].map((name) =>
    sql.placeholder(name),
  );
  // A limit that the planner cannot see makes it walk the index. Otherwise, misjudging an account's size, it sorts
  // the whole account for each page.
  const next = sql`(
    select *, row_number() over in_order as place, sum(bytes) over in_order - bytes as bytes_before,
      lead(seq) over in_order is not null as has_next
    from (
      select * from ${syncedRows} where owner_id = ${owner} and seq > ${since}
      order by seq limit (select ${maxRows}::int + 1)
    ) as ahead
    window in_order as (order by seq)
  ) as synced_rows`;
  return db
    .select({
      id: sql<string>`id`,
      entity: sql<Gone['entity']>`entity`,
      parentId: sql<string | null>`parent_id`,
      seq: sql`seq`.mapWith(Number),
      json: sentRecord,
      more: sql<boolean>`has_next`,
    })
    .from(next)
    .where(sql`place <= ${maxRows} and bytes_before < ${maxBytes}`)
    .orderBy(sql`seq`)
    .prepare('rows_since');
});

/** The next page of what has changed, in the order in which it changed. */
export async function pull(db: Db, { pullPage }: Settings, user: UserRow, since: number): Promise<string> {
  const agreed = rewoundTo(user, since);
  if (agreed !== undefined) return replyText([], user, { cursor: since, more: false, rewoundTo: agreed });
  const found = await rowsSince(db).execute({ ownerId: user.id, since, ...pullPage });
  const last = found.at(-1);
  return replyText(found, user, { cursor: last?.seq ?? since, more: last?.more ?? false });
}

/** What a device needs for one day ahead of a long pull: its page, the visits and the preferences. */
export async function pullDay(db: Db, user: UserRow, date: string): Promise<string> {
  const journalId = dailyJournalId(user.id);
  const pageId = dailyPageId(journalId, date);
  const needed = or(
    inArray(id, [journalId, pageId]),
    and(eq(entity, 'element'), eq(parentId, pageId)),
    and(inArray(entity, ['visit', 'preferences']), isNull(parentId)),
  );
  const found = await db
    .select({ id, entity, parentId, json: sentRecord })
    .from(syncedRows)
    .where(and(eq(ownerId, user.id), needed));
  return replyText(found, user, { cursor: 0, more: true });
}
