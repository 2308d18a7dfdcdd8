import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { pendingChangeSchema, resetSchema, signUpSchema } from './index';

const changeWith = (fields) => ({
  id: randomUUID(),
  entity: 'element',
  entityId: randomUUID(),
  pageId: randomUUID(),
  op: 'upsert',
  attempts: 0,
  version: 1,
  at: '2027-01-06T09:00:00.000Z',
  device: randomUUID(),
  seen: 0,
  ...fields,
});
const accepts = (fields) => pendingChangeSchema.safeParse(changeWith(fields)).success;
const setting = (fields) => ({ body: { type: 'set', fields } });
const placement = { x: 1, y: 2, scale: 1, rotation: 0, flipped: false };

describe('a change', () => {
  it('sets one whole field group', () => {
    expect(accepts(setting(placement))).toBe(true);
    expect(accepts(setting({ x: 1 }))).toBe(false);
    expect(accepts(setting({ ...placement, z: 1 }))).toBe(false);
  });

  it('keeps scale and rotation within their bounds', () => {
    expect(accepts(setting({ ...placement, scale: 10, rotation: 359.9 }))).toBe(true);
    for (const beyond of [{ scale: 0.09 }, { scale: 10.1 }, { rotation: 360 }, { rotation: -1 }]) {
      expect(accepts(setting({ ...placement, ...beyond }))).toBe(false);
    }
  });

  it('cannot set what the server owns', () => {
    const journal = { entity: 'journal', pageId: null };
    expect(accepts({ ...journal, ...setting({ title: 'Rome' }) })).toBe(true);
    for (const owned of [{ isDaily: true }, { ownerId: randomUUID() }, { pageOrder: [] }]) {
      expect(accepts({ ...journal, ...setting(owned) })).toBe(false);
    }
  });

  it('agrees with its envelope', () => {
    expect(accepts({ op: 'delete', body: { type: 'remove' } })).toBe(true);
    expect(accepts({ op: 'upsert', body: { type: 'remove' } })).toBe(false);
    expect(accepts({ pageId: null, ...setting(placement) })).toBe(false);
  });
});

it('reads an address and a code as people type them, and a password exactly', () => {
  const typed = { email: ' Reader@Example.COM ', password: ' two spaces ' };
  expect(signUpSchema.parse(typed)).toEqual({ email: 'reader@example.com', password: ' two spaces ' });
  expect(resetSchema.parse({ ...typed, code: '012 345 ' }).code).toBe('012345');
});
