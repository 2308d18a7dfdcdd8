import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { notifyError } from '@/components/ui/notify';
import { pickPhotos } from './pick-photos';

// The phone's side, as its modules' types describe it: files hold bytes, and some of them decode.
const mockFiles = new Map();
const mockDecodes = new Map();
const mockShelf = [];
const mockHeld = new Set();

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('@/components/ui/notify', () => ({ notifyError: jest.fn() }));
jest.mock('@/stores/account', () => ({
  deviceStore: () => ({
    pictures: { keep: async (bytes) => `key ${mockShelf.push(Buffer.from(bytes).toString())}` },
  }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(uri) {
    return {
      exists: mockFiles.has(uri),
      bytes: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));
jest.mock('expo-image-manipulator', () => {
  const held = (object) => {
    mockHeld.add(object);
    return Object.assign(object, { release: () => mockHeld.delete(object) });
  };
  const imageOf = ({ width, height }) =>
    held({
      width,
      height,
      async saveAsync({ format }) {
        mockFiles.set('file:///cache/saved', Buffer.from(`${format} ${width}x${height}`));
        return { uri: 'file:///cache/saved', width, height };
      },
    });
  function manipulate(source) {
    let size = typeof source === 'string' ? mockDecodes.get(source) : source;
    return held({
      resize: (wanted) => (size = wanted),
      renderAsync: async () => (size ? imageOf(size) : Promise.reject(new Error('Could not load the image'))),
    });
  }
  return { SaveFormat: { JPEG: 'jpeg', PNG: 'png' }, ImageManipulator: { manipulate } };
});

const hex = (text) => new Uint8Array(Buffer.from(text.replaceAll(' ', ''), 'hex'));
const word = (value) => value.toString(16).padStart(8, '0');
const pngHeader = (width, height) =>
  hex(`89504e470d0a1a0a 0000000d 49484452 ${word(width)} ${word(height)} 0806000000`);
const HEIC_HEADER = hex('00000018 66747970 68656963 00000000 6d696631 68656963');

function asset(fileName, bytes, decoded, folder = 'cache') {
  const uri = `file:///${folder}/${fileName}`;
  mockFiles.set(uri, bytes);
  mockDecodes.set(uri, decoded);
  return { uri, fileName, fileSize: bytes.length };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  mockShelf.length = 0;
});

test('converts HEIC, keeps a PNG clear, shrinks only what is too large, and leaves nothing behind', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      asset('IMG_1.HEIC', HEIC_HEADER, { width: 3024, height: 4032 }),
      asset('misnamed.jpg', pngHeader(300, 200), { width: 300, height: 200 }, 'pictures'),
      asset('strip.png', pngHeader(9000, 1), { width: 9000, height: 1 }),
    ],
  });
  const onProgress = jest.fn();

  expect(await pickPhotos({ source: 'gallery', multiple: true, onProgress })).toEqual([
    { imageKey: 'key 1', width: 1536, height: 2048 },
    { imageKey: 'key 2', width: 300, height: 200 },
    { imageKey: 'key 3', width: 2048, height: 1 },
  ]);
  expect(mockShelf).toEqual(['jpeg 1536x2048', 'png 300x200', 'png 2048x1']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true }),
  );
  expect(onProgress).toHaveBeenLastCalledWith(2, 3);
  expect([...mockFiles.keys()]).toEqual(['file:///pictures/misnamed.jpg']);
  expect(mockHeld.size).toBe(0);
  expect(notifyError).not.toHaveBeenCalled();
});

test('a bad file is explained, and stops no other', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      asset('old-phone.heic', HEIC_HEADER),
      { ...asset('scan.png', pngHeader(10, 10)), fileSize: 200e6 },
      asset('good.png', pngHeader(10, 10), { width: 10, height: 10 }),
      asset('bomb.png', pngHeader(30_000, 30_000), { width: 30_000, height: 30_000 }),
      asset('empty.png', new Uint8Array()),
    ],
  });

  expect(await pickPhotos({ source: 'gallery', multiple: true })).toHaveLength(1);
  expect(notifyError.mock.calls[0][0].split('\n')).toEqual([
    expect.stringContaining('“old-phone.heic” is a HEIC photo'),
    '“scan.png” is larger than 100 MB.',
    '“bomb.png” has more than 120 megapixels.',
    '1 more could not be added.',
  ]);
  expect(mockHeld.size).toBe(0);
});

test('a denied camera explains itself and links to Settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  expect(await pickPhotos({ source: 'camera' })).toEqual([]);
  expect(launchCameraAsync).not.toHaveBeenCalled();
  const [[message, action]] = notifyError.mock.calls;
  expect(message).toMatch(/allow Junk Journal to use the camera/);
  action.onPress();
  expect(openSettings).toHaveBeenCalled();
});

test('a gallery that refuses links to Settings too', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('User rejected permissions'));
  expect(await pickPhotos({ source: 'gallery' })).toEqual([]);
  expect(notifyError).toHaveBeenCalledWith(
    expect.stringMatching(/use your photos/),
    expect.objectContaining({ label: 'Open Settings' }),
  );
});

test('cancelling the camera adds nothing and says nothing', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhotos({ source: 'camera' })).toEqual([]);
  expect(launchCameraAsync).toHaveBeenCalled();
  expect(notifyError).not.toHaveBeenCalled();
});
