import { z } from 'zod';
import { userSchema } from './account';
import { countSchema, idSchema, mediaKeySchema } from './basics';
import { ENTITIES, ENTITY_SCHEMAS, type Entity, type RecordOf } from './entities';
import { LIMITS } from './limits';

/** Each change is checked alone with `pendingChangeSchema`, so that a bad one blocks no other. */
export const pushRequestSchema = z.object({
  changes: z.array(z.looseObject({ id: idSchema })).max(LIMITS.changesPerPush),
  timezone: z.string().max(64).optional(),
});

export const refusalSchema = z.object({
  changeId: idSchema,
  code: z.enum([
    'journal-limit',
    'page-limit',
    'element-limit',
    'storage-limit',
    'missing-parent',
    'invalid',
  ]),
  message: z.string(),
});

/** Changes whenever the server is restored from a back-up, which may lack what it had acknowledged. */
const eraSchema = countSchema.optional();

/** Every change that is not refused is acknowledged. */
export const pushReplySchema = z.object({
  refused: z.array(refusalSchema),
  /** Pages where a conflict left both versions of an element. */
  keptBothOn: z.array(idSchema),
  /** Pictures that the changes use and the server lacks. */
  missingMedia: z.array(mediaKeySchema),
  era: eraSchema,
});

export type PulledRow = { [E in Entity]: { entity: E; record: RecordOf<E> } }[Entity];

const pulledRowSchema = z.discriminatedUnion(
  'entity',
  ENTITIES.map((entity) =>
    z.object({ entity: z.literal(entity), record: ENTITY_SCHEMAS[entity] }),
  ) as unknown as [z.ZodObject],
) as unknown as z.ZodType<PulledRow>;

/** A deleted element, or any record that has been purged. Other deleted records come as rows with `deletedAt`. */
export const goneSchema = z.object({ entity: z.enum(ENTITIES), id: idSchema, pageId: idSchema.nullable() });

export const pullReplySchema = z.object({
  rows: z.array(pulledRowSchema),
  gone: z.array(goneSchema),
  cursor: countSchema,
  more: z.boolean(),
  era: eraSchema,
  /** Sent instead of rows when a restore has lost some that the device holds: the cursor up to which both agree. */
  rewoundTo: countSchema.optional(),
  user: userSchema,
});

export const mediaReplySchema = z.object({ key: mediaKeySchema });

export type Refusal = z.infer<typeof refusalSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type Gone = z.infer<typeof goneSchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
