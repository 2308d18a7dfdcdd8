import { network } from '@/testing/phone-network';
import { createBackend } from '@junk-journal/backend-client';
import { openFileShelf } from './file-shelf';
import { sha256 } from './sha256';
import { uploadFileOf } from './upload-file';

const KEY = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const backend = createBackend({ baseUrl: 'https://journal.example/api', getToken: () => 'token' });

it('has the native side send a kept picture as a multipart file', async () => {
  const bytes = new TextEncoder().encode('abc');
  expect(await sha256(bytes)).toBe(KEY);
  const shelf = openFileShelf('ada');
  expect(await uploadFileOf(shelf, KEY)).toBeUndefined();
  await shelf.write(KEY, bytes);
  network.answer = () => ({ key: KEY });

  expect(await backend.uploadMedia(await uploadFileOf(shelf, KEY), KEY)).toBe(KEY);
  const { headers, data } = network.requests.at(-1);
  // The native side labels the form itself, with its boundary. Android would take any other label at its word.
  expect(headers).not.toHaveProperty('content-type');
  expect(headers.authorization).toBe('Bearer token');
  // Android refuses a part without a type, and the server takes one without a file name for a field.
  expect(data.getParts()).toMatchObject([
    {
      uri: await shelf.uriOf(KEY),
      headers: {
        'content-disposition': `form-data; name="file"; filename="${KEY}"`,
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});

it('labels no request that has no body', async () => {
  network.answer = () => ({});
  await backend.signOut();
  expect(network.requests.at(-1).headers).not.toHaveProperty('content-type');
});
