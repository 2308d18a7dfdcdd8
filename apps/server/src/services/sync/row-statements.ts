import { sql, type SQL } from 'drizzle-orm';
import { receipts, syncedRows, users } from '../../db/schema';
import { statement } from '../../lib/prepared';

const { id, entity, parentId, date, provenance } = syncedRows;
export const OUTLINE = { id, entity, parentId, date, provenance };

/** A parameter whose value the planner cannot see. One that it can, such as a short list, has it plan each call afresh. */
const unseen = (name: string, type: string) => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const owner = unseen('ownerId', 'uuid');

/** A list as one parameter, so that a statement does not change with its length. */
const list = (name: string, type: 'uuid' | 'text' | 'bigint' | 'boolean') => unseen(name, `${type}[]`);

/** JSON texts joined by line breaks, which saves escaping them as an array. An empty line is a null. */
const jsonLines = (name: string) => sql`string_to_array(${unseen(name, 'text')}, chr(10), '')`;

/** The limit keeps it a look-up by key. A plan made while accounts are small might else read a whole account. */
const rowWith = (rowId: SQL) =>
  sql`lateral (select * from ${syncedRows} where owner_id = ${owner} and id = ${rowId} limit 1) as stored`;

/** The rows with these ids, and their parents where those are deleted; then, as bare ids, the changes' receipts. */
export const selectRows = statement(
  'select_rows',
  sql`
    with found as (select stored.* from unnest(${list('ids', 'uuid')}) as wanted(id), ${rowWith(sql`wanted.id`)})
    select id, entity, parent_id, date, provenance, record::text from found
    union all
    select id, entity, stored.parent_id, date, provenance, record::text
    from (select distinct parent_id from found) as child, ${rowWith(sql`child.parent_id`)}
    where binned_at is not null
    union all
    select change_id, null, null, null, null, null from unnest(${list('changeIds', 'uuid')}) as wanted(id),
      lateral (select change_id from ${receipts} where owner_id = ${owner} and change_id = wanted.id limit 1) as kept`,
  // The record comes as text, for `parseStoredRecord`, so it borrows a text column's mapping.
  { ...OUTLINE, record: date },
);

/** Writes rows, receipts and the account's counter. */
export const writeRows = statement(
  'write_rows',
  sql`
    with given as (
      select * from unnest(
        ${list('ids', 'uuid')}, ${list('entities', 'text')}, ${list('parentIds', 'uuid')}, ${list('seqs', 'bigint')},
        ${jsonLines('records')}, ${jsonLines('provenances')}, ${list('sizes', 'bigint')},
        ${list('dates', 'text')}, ${list('mediaKeys', 'text')}, ${list('binned', 'boolean')}
      ) as given(id, entity, parent_id, seq, record, provenance, bytes, date, media_key, is_binned)
    ), saved as (
      insert into ${syncedRows} as stored
        (owner_id, id, entity, parent_id, seq, record, provenance, bytes, date, media_key, binned_at)
      select ${owner}, id, entity, parent_id, seq, record::json, provenance::json, bytes, date, media_key,
        case when is_binned then now() end
      from given
      on conflict (owner_id, id) do update set
        parent_id = excluded.parent_id, seq = excluded.seq, record = excluded.record, date = excluded.date,
        provenance = excluded.provenance, bytes = excluded.bytes, media_key = excluded.media_key,
        binned_at = case when excluded.binned_at is not null then coalesce(stored.binned_at, now()) end
    ), receipted as (
      insert into ${receipts} (owner_id, change_id)
      select ${owner}, unnest(${list('changeIds', 'uuid')})
      on conflict do nothing
    )
    update ${users} set cursor = ${sql.placeholder('cursor')}, record_bytes = record_bytes + (
      -- The parts of one statement do not see each other's writes, so the stored sizes are the former ones.
      select coalesce(sum(given.bytes - coalesce(stored.bytes, 0)), 0)
      from given left join ${rowWith(sql`given.id`)} on true
    ) where id = ${owner}`,
);
