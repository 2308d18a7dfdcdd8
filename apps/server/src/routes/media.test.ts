import { formWithFile } from '@junk-journal/backend-client';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sha256 } from '../lib/hash';
import { MAX_PICTURE_BYTES } from '../lib/pictures';
import { sampleCanvas } from '../testing/samples';
import { startTestServer } from '../testing/test-server';

let server, account;
beforeAll(async () => {
  server = await startTestServer();
  account = await server.signUp();
});
afterAll(() => server.close());

const upload = (bytes, query = '') => account.call('POST', `/media${query}`, formWithFile(bytes));
const download = async (key) => (await account.call('GET', `/media/${key}`)).rawPayload;

describe('a picture', () => {
  it('is named by its bytes, and comes back upright, bounded and without metadata', async () => {
    const bytes = await sampleCanvas('#336699', 3000, 1500)
      .jpeg()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Someone' } })
      .toBuffer();
    const { key } = (await upload(bytes)).json();
    expect(key).toBe(sha256(bytes));
    const { width, height, exif, orientation } = await sharp(await download(key)).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 1024, height: 2048 });
  });

  it('keeps its clear parts, never changes under its key, and is its owner’s alone', async () => {
    const { key } = (
      await upload(await sampleCanvas('#ff000080').webp({ lossless: true }).toBuffer())
    ).json();
    await upload(await sampleCanvas('#00ff00').png().toBuffer(), `?key=${key}`);
    const pixels = await sharp(await download(key))
      .raw()
      .toBuffer();
    expect([...pixels.subarray(0, 4)]).toEqual([255, 0, 0, 128]);
    expect((await (await server.signUp()).call('GET', `/media/${key}`)).statusCode).toBe(404);
    expect((await server.call('GET', `/media/${key}`)).statusCode).toBe(401);
  });

  it('is refused, with the cause, when it is none, is cut short or is too large', async () => {
    const whole = await sampleCanvas('#123456', 600, 600).png().toBuffer();
    const cases = [
      [Buffer.alloc(0), 415, 'not a JPEG'],
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'not a JPEG'],
      [whole.subarray(0, whole.length / 2), 415, 'damaged'],
      [Buffer.alloc(MAX_PICTURE_BYTES + 1), 413, '25 MB'],
    ];
    for (const [bytes, status, cause] of cases) {
      const response = await upload(bytes);
      expect([response.statusCode, response.json().message]).toEqual([
        status,
        expect.stringContaining(cause),
      ]);
    }
    expect((await account.call('POST', '/media', { file: 'text' })).statusCode).toBe(400);
  });
});
