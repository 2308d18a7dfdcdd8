import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sharePicture } from './share-picture';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('hands the share sheet a PNG file, and keeps only the latest export', async () => {
  await sharePicture(Uint8Array.of(1), 'first.png');
  await sharePicture(Uint8Array.of(2, 3), 'second.png');
  const [uri, options] = shareAsync.mock.calls[1];
  expect(Array.from(await new File(uri).bytes())).toEqual([2, 3]);
  expect(options).toMatchObject({ mimeType: 'image/png', UTI: 'public.png' });
  expect(new Directory(Paths.cache, 'exports').list().map(({ name }) => name)).toEqual(['second.png']);
});
