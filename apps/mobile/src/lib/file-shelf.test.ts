import { openFileShelf } from './file-shelf';

it('keeps each account’s files apart, replaces them whole, and erases them', async () => {
  const [mine, theirs] = ['mine', 'theirs'].map(openFileShelf);
  expect(await mine.names()).toEqual([]);
  await mine.write('photo', Uint8Array.of(1, 2, 3));
  await mine.write('photo', Uint8Array.of(4));
  await mine.write('thumb', Uint8Array.of(5));
  await theirs.write('other', Uint8Array.of(6));

  expect(Array.from(await mine.read('photo'))).toEqual([4]);
  expect(await mine.uriOf('photo')).toMatch(/^file:.*\/accounts\/mine\/photo$/);
  expect([await theirs.has('photo'), await theirs.read('photo')]).toEqual([false, undefined]);
  await mine.remove('thumb');
  await mine.remove('thumb');
  expect(await mine.names()).toEqual(['photo']);

  await mine.erase();
  expect([await mine.names(), await theirs.names()]).toEqual([[], ['other']]);
});
