import { z } from 'zod';
import { countSchema, idSchema, instantSchema } from './basics';
import { elementBaseSchema, elementSchema, type PageElement } from './element';
import { ENTITIES, ENTITY_SCHEMAS, WRITABLE_FIELDS, type Entity, type SyncedRecord } from './entities';
import { anchorSchema, type Anchor } from './page';

export const MAX_REPLACED_WRITES = 100;

export type ChangeBody =
  /** Insert, or take out of the bin. A new page comes with its anchor. */
  | { type: 'add'; record: SyncedRecord; anchor?: Anchor }
  /** Insert unless the id has ever existed. */
  | { type: 'ensure'; record: SyncedRecord; anchor?: Anchor }
  /** Every field of one group. */
  | { type: 'set'; fields: Record<string, unknown> }
  | { type: 'toggle'; field: string; member: string; present: boolean }
  /** A new payload, with the whole element and the earlier writes that its author knowingly replaced. */
  | { type: 'write'; record: PageElement; replaces: string[] }
  | { type: 'move'; journalId: string; anchor: Anchor }
  /** `skipsBin` takes back an addition, which leaves nothing worth restoring. */
  | { type: 'remove'; skipsBin?: boolean };

const envelopeSchema = z.object({
  id: idSchema,
  entityId: idSchema,
  /** An element's holder; null for every other entity. */
  pageId: idSchema.nullable(),
  op: z.enum(['upsert', 'delete']),
  attempts: countSchema,
  /** The highest version that the device knew of the record (of its holder, for an element), plus one. */
  version: countSchema.max(2 ** 31),
  at: instantSchema,
  device: idSchema,
  /** The pull cursor that the device had when it wrote its oldest queued change. */
  seen: countSchema,
});

export interface PendingChange extends z.infer<typeof envelopeSchema> {
  entity: Entity;
  body: ChangeBody;
}

const memberSchemaOf = (set: z.ZodType | undefined) =>
  ((set instanceof z.ZodOptional ? set.unwrap() : set) as z.ZodArray<z.ZodString>).element;

function bodySchemasFor(entity: Entity): z.ZodType[] {
  const record = ENTITY_SCHEMAS[entity];
  const shape: Record<string, z.ZodType> = ('shape' in record ? record : elementBaseSchema).shape;
  const { groups, sets } = WRITABLE_FIELDS[entity];
  const groupSchemas = groups.map((group) =>
    z.strictObject(Object.fromEntries(group.map((field) => [field, shape[field]]))),
  );
  const toggleSchemas = sets.map((field) =>
    z.object({
      type: z.literal('toggle'),
      field: z.literal(field),
      member: memberSchemaOf(shape[field]),
      present: z.boolean(),
    }),
  );
  const particular: Partial<Record<Entity, z.ZodType[]>> = {
    element: [
      z.object({
        type: z.literal('write'),
        record: elementSchema,
        replaces: z.array(idSchema).max(MAX_REPLACED_WRITES),
      }),
    ],
    page: [z.object({ type: z.literal('move'), journalId: idSchema, anchor: anchorSchema })],
  };
  return [
    z.object({ type: z.literal(['add', 'ensure']), record, anchor: anchorSchema.optional() }),
    z.object({ type: z.literal('remove'), skipsBin: z.boolean().optional() }),
    ...(groups.length > 0 ? [z.object({ type: z.literal('set'), fields: z.union(groupSchemas) })] : []),
    ...(sets.length > 0 ? [z.discriminatedUnion('field', toggleSchemas as unknown as Alternatives)] : []),
    ...(particular[entity] ?? []),
  ];
}

type Alternatives = [z.ZodObject, ...z.ZodObject[]];

const changeSchemaFor = (entity: Entity): z.ZodObject =>
  envelopeSchema.extend({
    entity: z.literal(entity),
    body: z.discriminatedUnion('type', bodySchemasFor(entity) as Alternatives),
  });

function agreesWithItself({ entity, entityId, pageId, op, body }: PendingChange): boolean {
  if ((op === 'delete') !== (body.type === 'remove')) return false;
  if ((entity === 'element') !== (pageId !== null)) return false;
  if (!('record' in body)) return true;
  return body.record.id === entityId && (!('pageId' in body.record) || body.record.pageId === pageId);
}

export const pendingChangeSchema = (
  z.discriminatedUnion(
    'entity',
    ENTITIES.map(changeSchemaFor) as Alternatives,
  ) as unknown as z.ZodType<PendingChange>
).refine(agreesWithItself, 'The body of the change does not match its envelope');
