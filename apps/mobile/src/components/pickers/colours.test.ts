import { DEFAULT_PAPER } from '@junk-journal/rules';
import { colord } from 'colord';
import { repapered } from './repapered';
import { typedColour } from './typed-colour';

test.each([
  ['#C0FFEE', '#c0ffee'],
  [' c0ffee\n', '#c0ffee'],
  ['fa0', '#ffaa00'],
  ['#11223380', '#112233'],
  ['rgb(1, 2, 3)', '#010203'],
  ['Teal', '#008080'],
  ['#12345', undefined],
  ['constructor', undefined],
  ['', undefined],
])('the colour typed as %j is %s', (typed, colour) => {
  expect(typedColour(typed)).toBe(colour);
});

test("a paper's lines follow its colour until they are given their own", () => {
  const night = repapered(DEFAULT_PAPER, { colour: '#1d2233' });
  expect(colord(night.lineColour).brightness()).toBeGreaterThan(colord(night.colour).brightness());
  expect(colord(night.lineColour).isDark()).toBe(true);
  expect(repapered(night, { colour: DEFAULT_PAPER.colour })).toEqual(DEFAULT_PAPER);

  const chosen = repapered(night, { lineColour: '#ff0000' });
  expect(repapered(chosen, { colour: '#ffffff' }).lineColour).toBe('#ff0000');
});
