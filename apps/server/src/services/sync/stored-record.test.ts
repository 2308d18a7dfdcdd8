import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseStoredRecord } from './stored-record';

it('reads every record as JSON.parse does, words that look like points included', () => {
  const number = fc.integer({ min: -9999, max: 9999 }).map((tenths) => tenths / 10);
  const stroke = fc.record({
    points: fc.array(fc.tuple(number, number, number), { minLength: 1 }),
    breaks: fc.array(fc.nat()),
  });
  const words = fc.record({ text: fc.oneof(fc.string(), fc.constant('"points":[[1,2,3]]')) });
  const property = fc.property(fc.oneof(stroke, words), (payload) => {
    const json = JSON.stringify({ ticks: [], payload, z: 1 });
    expect(JSON.stringify(parseStoredRecord(json))).toBe(json);
    expect({ ...parseStoredRecord(json).payload }).toEqual(JSON.parse(json).payload);
  });
  fc.assert(property, { seed: 3 });
});
