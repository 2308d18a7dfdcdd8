import { withSurface } from '@junk-journal/canvas';
import { DeviceStore, memoryShelf, memoryStorage } from '@junk-journal/device-store';
import { adding, addingPage, colourCover, freshElement, freshJournal, freshPage } from '@junk-journal/rules';
import { inspect, Skia, startSkia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { exportPages } from '@/components/export/export-pages';
import { ExportForm } from '@/components/export/ExportForm';
import { notifyError } from '@/components/ui/notify';
import { reportError } from '@/lib/crash-reports';
import { flatten } from '@/lib/flatten';
import { loadPicture, pictureAlphaAt } from '@/lib/pictures';
import { sharePicture } from '@/lib/share-picture';
import { backend } from '@/stores/session';
import { FlatLayer, PageThumbnail } from '.';
import { holdPreviews } from './preview-queue';
import { paintThumbnail, removeThumbnailsExcept } from './thumbnails';

const mockAccount = {};
jest.mock('@shopify/react-native-skia', () => require('@/testing/phone-skia'));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/components/ui/Icon', () => ({ Icon: 'Icon' }));
jest.mock('@/components/ui/notify');
jest.mock('@/lib/crash-reports', () => ({ reportError: jest.fn() }));
jest.mock('@/lib/share-picture', () => ({ sharePicture: jest.fn() }));
jest.mock('@/lib/starter-assets', () => ({ starterAssetModule: () => undefined }));
jest.mock('@/stores/session', () => ({ backend: { downloadMedia: jest.fn() } }));
jest.mock('@/stores/account', () => ({
  deviceStore: () => mockAccount.store,
  fileShelf: () => mockAccount.shelf,
}));

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const PATIENTLY = { timeout: 30_000 };
const background = { type: 'solid', colour: '#0000ff', spacing: 40, lineColour: '#000000' };
const square = {
  kind: 'shape',
  payload: {
    shapeType: 'rectangle',
    width: 200,
    height: 200,
    fill: '#ff0000',
    borderColour: '#000000',
    borderWidth: 0,
  },
};
const newPhoto = () => ({ kind: 'image', payload: { width: 400, height: 400, imageKey: randomUUID() } });
const never = new AbortController().signal;
const files = new Set();
/** Red on the left and clear on the right. */
let halfRed;

const current = (id) => mockAccount.store.snapshot.tables.page.get(id);
const add = (pageId, content, fields) =>
  mockAccount.store.commit([
    adding('element', freshElement(content, { id: randomUUID(), pageId, ...fields })),
  ]);
const thumbnails = () => [...files].filter((name) => /^thumb-.*solid/.test(name));
const hosts = (type) => screen.container.queryAll((node) => node.type === type);

async function pageWith(content) {
  const journal = freshJournal({ id: randomUUID(), ownerId: 'me', title: 'Rome', ...colourCover('#000000') });
  const page = freshPage({ id: randomUUID(), journalId: journal.id, background });
  await mockAccount.store.commit([adding('journal', journal), addingPage(page, 'end')]);
  await add(page.id, content);
  return current(page.id);
}

beforeAll(async () => {
  await startSkia();
  halfRed = await withSurface(Skia, { width: 1000, height: 1000 }, (surface) => {
    surface.getCanvas().clipRect({ x: 0, y: 0, width: 500, height: 1000 }, 1, false);
    surface.getCanvas().clear(Skia.Color('red'));
    return surface.makeImageSnapshot().encodeToBytes();
  });
});

beforeEach(async () => {
  jest.clearAllMocks();
  files.clear();
  const shelf = memoryShelf();
  mockAccount.shelf = {
    ...shelf,
    write: (name, bytes) => (files.add(name), shelf.write(name, bytes)),
    remove: (name) => (files.delete(name), shelf.remove(name)),
    names: async () => [...files],
    uriOf: async (name) => (files.has(name) ? `file:///${name}` : undefined),
  };
  mockAccount.store = await DeviceStore.open({ storage: memoryStorage(), shelf, newId: randomUUID });
  backend.downloadMedia.mockResolvedValue(null);
});

describe('thumbnails', () => {
  it('are painted once, shown again without the elements, and replaced when the page changes', async () => {
    const page = await pageWith(square);
    const read = jest.spyOn(mockAccount.store, 'readElements');
    await Promise.all([paintThumbnail(page, 180, never), paintThumbnail(page, 180, never)]);
    expect(read).toHaveBeenCalledTimes(1);
    const [first] = thumbnails();
    const { size, at } = inspect(await mockAccount.shelf.read(first));
    expect([size, at(90, 120)[0] > 240, at(10, 10)[2] > 240]).toEqual([[180, 240], true, true]);

    await add(page.id, square, { x: 100 });
    await paintThumbnail(current(page.id), 180, never);
    expect(thumbnails()).toHaveLength(1);
    expect(thumbnails()).not.toContain(first);

    await removeThumbnailsExcept(mockAccount.shelf, () => true);
    expect(thumbnails()).toHaveLength(1);
    await removeThumbnailsExcept(mockAccount.shelf, () => false);
    expect([...files]).toEqual([]);
  });

  it('are shown but not stored while a photo is missing, and stored once it comes', async () => {
    const page = await pageWith(newPhoto());
    let arrive;
    backend.downloadMedia.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
    await render(<PageThumbnail holder={page} width={80} />);
    await waitFor(
      () => expect(hosts('ExpoImage')[0].props.source.uri).toMatch(/^data:image\/jpeg/),
      PATIENTLY,
    );
    expect(thumbnails()).toEqual([]);
    await act(() => arrive(halfRed));
    await waitFor(() => expect(hosts('ExpoImage')[0].props.source.uri).toMatch(/^file:/), PATIENTLY);
    expect(thumbnails()).toHaveLength(1);
  });

  it('are not stored under the name of an older state of the page', async () => {
    const before = await pageWith(square);
    await add(before.id, square, { x: 100 });
    await paintThumbnail(before, 180, never);
    expect(thumbnails()).toEqual([]);
  });

  it('are dropped when they scroll away before their turn', async () => {
    const page = await pageWith(square);
    const read = jest.spyOn(mockAccount.store, 'readElements');
    const [release, scrolledAway] = [holdPreviews(), new AbortController()];
    const painting = paintThumbnail(page, 180, scrolledAway.signal);
    scrolledAway.abort();
    release();
    await expect(painting).rejects.toThrow('no longer wanted');
    expect(read).not.toHaveBeenCalled();
  });
});

it('decodes a picture near the size needed, and then knows where it is clear', async () => {
  const { payload } = newPhoto();
  await mockAccount.shelf.write(payload.imageKey, halfRed);
  const clearHalf = { x: 100, y: 0 };
  expect(pictureAlphaAt(payload, clearHalf)).toBe(1);
  expect((await loadPicture(payload, { width: 120, height: 120 })).width).toBe(128);
  expect([pictureAlphaAt(payload, { x: -100, y: 0 }), pictureAlphaAt(payload, clearHalf)]).toEqual([1, 0]);
});

describe('layers', () => {
  const style = { brush: 'highlighter', colour: '#ffff00', size: 40, opacity: 1, seed: 1 };

  it('show a highlighter in a view of its own, under the rest', async () => {
    const mark = {
      kind: 'stroke',
      payload: {
        ...style,
        points: [
          [-300, 0, 0.5],
          [300, 0, 0.5],
        ],
        breaks: [],
      },
    };
    const elements = [square, mark].map((content, z) =>
      freshElement(content, { id: `${z}`, pageId: 'page', z }),
    );
    await render(<FlatLayer layer={await flatten({ elements, pixelScale: 0.5 })} viewScale={0.25} />);
    const [tint, body] = hosts('SkiaImage').map(({ props }) => inspect(props.image));
    expect([tint.at(150, 360), body.at(150, 360), body.at(270, 320)]).toEqual([
      [255, 255, 0, 153],
      [0, 0, 0, 0],
      RED,
    ]);
  });
});

describe('export', () => {
  it('fetches a photo, and keeps each page of a spread to its own half', async () => {
    backend.downloadMedia.mockResolvedValue(halfRed);
    const [left, right] = [await pageWith(newPhoto()), await pageWith(square)];
    await add(right.id, square, { x: 0 });
    const { size, at } = inspect(await exportPages([left, right], 1));
    expect(size).toEqual([2160, 1440]);
    expect([440, 640, 1070, 1090, 1620].map((x) => at(x, 720))).toEqual([RED, BLUE, BLUE, RED, RED]);
  });

  it('shares a PNG at twice the page size', async () => {
    const done = jest.fn();
    await render(<ExportForm pages={[await pageWith(square)]} onDone={done} />);
    await fireEvent.press(screen.getByRole('radio', { name: '2x' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Share PNG' }));
    await waitFor(() => expect(done).toHaveBeenCalled(), PATIENTLY);
    const [bytes, name] = sharePicture.mock.calls[0];
    expect([inspect(bytes).size, name]).toEqual([[2160, 2880], 'journal-page.png']);
  });

  it('says why it failed and reports it, instead of sharing a page with a hole', async () => {
    await render(<ExportForm pages={[await pageWith(newPhoto())]} onDone={jest.fn()} />);
    await fireEvent.press(screen.getByRole('button', { name: 'Share PNG' }));
    await waitFor(
      () => expect(notifyError).toHaveBeenCalledWith(expect.stringMatching(/^Export failed. A picture/)),
      PATIENTLY,
    );
    expect(reportError).toHaveBeenCalledTimes(1);
    expect(sharePicture).not.toHaveBeenCalled();
  });
});
