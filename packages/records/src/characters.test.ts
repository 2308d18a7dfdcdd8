import { expect, it } from 'vitest';
import { titleSchema } from './basics';
import { firstCharacters } from './characters';

it.each(['a', '👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏿', '🇵🇹', 'e\u0301', 'कि'])('counts %s as one character of a title', (character) => {
  expect(titleSchema.parse(character.repeat(60))).toBe(character.repeat(60));
  expect(titleSchema.safeParse(character.repeat(61)).error.issues).toMatchObject([
    { message: 'Keep the title to 60 characters' },
  ]);
  expect(firstCharacters(character.repeat(60), 55)).toBe(character.repeat(55));
});

it('refuses one letter under a thousand accents', () => {
  expect(titleSchema.safeParse('e' + '\u0301'.repeat(1000)).success).toBe(false);
});
