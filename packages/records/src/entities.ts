import type { z } from 'zod';
import { preferencesSchema, visitSchema } from './daily';
import { elementSchema, placementSchema } from './element';
import { coverSchema, journalSchema } from './journal';
import { favouriteSchema, folderSchema, scrapSchema } from './library';
import { ownTemplateSchema } from './own-template';
import { pageSchema } from './page';

/** Every kind of record that syncs between a user's devices. */
export const ENTITY_SCHEMAS = {
  journal: journalSchema,
  page: pageSchema,
  element: elementSchema,
  visit: visitSchema,
  preferences: preferencesSchema,
  favourite: favouriteSchema,
  scrap: scrapSchema,
  folder: folderSchema,
  ownTemplate: ownTemplateSchema,
} as const;

export type Entity = keyof typeof ENTITY_SCHEMAS;
export type RecordOf<E extends Entity> = z.infer<(typeof ENTITY_SCHEMAS)[E]>;
export type SyncedRecord = RecordOf<Entity>;
/** The small records that a device reads at launch. */
export type IndexEntity = Exclude<Entity, 'element'>;
export type IndexRecord = RecordOf<IndexEntity>;

export const ENTITIES = Object.keys(ENTITY_SCHEMAS) as Entity[];
export const INDEX_ENTITIES = ENTITIES.filter((entity) => entity !== 'element');

/** The records that hold elements. */
export const HOLDER_ENTITIES = ['page', 'scrap', 'ownTemplate'] as const;
export type HolderEntity = (typeof HOLDER_ENTITIES)[number];
export type Holder = RecordOf<HolderEntity>;

export interface WritableFields {
  /** Fields that change together. Two writes conflict only within one group. */
  groups: readonly (readonly string[])[];
  /** Lists of strings whose members are added and removed one by one, so that both devices' choices stay. */
  sets: readonly string[];
}

const filing = { groups: [['name'], ['useCount', 'usedAt']], sets: ['tags', 'folderIds'] };

/** What a device may alter after creation, besides an element's payload and a page's place. */
export const WRITABLE_FIELDS: Record<Entity, WritableFields> = {
  journal: { groups: [['title'], Object.keys(coverSchema.shape)], sets: [] },
  page: { groups: [['background']], sets: [] },
  element: { groups: [Object.keys(placementSchema.shape), ['z'], ['opacity'], ['locked']], sets: ['ticks'] },
  visit: { groups: [], sets: [] },
  preferences: { groups: [['dailyTemplateIds']], sets: ['celebrated', 'devices', 'claims'] },
  favourite: filing,
  scrap: filing,
  folder: { groups: [['name'], ['position']], sets: [] },
  ownTemplate: { groups: [['title'], ['background']], sets: [] },
};
