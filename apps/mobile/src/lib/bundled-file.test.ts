import { File, Paths } from 'expo-file-system';
import { readBundledFile } from './bundled-file';

const mockCopy = new File(Paths.cache, 'tape.webp');

// As in an Android release build: a picture is a drawable resource, and is copied out only if it has no size.
jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule = () => new this({ name: 'tape', type: 'webp', uri: 'assets_tape', width: 10 });
    constructor(fields) {
      Object.assign(this, fields);
    }
    async downloadAsync() {
      return { localUri: this.width ? this.uri : mockCopy.uri };
    }
  },
}));

it('reads a picture that ships with the app', async () => {
  mockCopy.write(Uint8Array.of(7, 8));
  expect(Array.from(await readBundledFile(1))).toEqual([7, 8]);
});
