import { PAGE_BOX, restingView, toScreen, withSurface } from '@junk-journal/canvas';
import { DeviceStore, memoryShelf, memoryStorage } from '@junk-journal/device-store';
import { adding, addingPage, colourCover, freshElement, freshJournal, freshPage } from '@junk-journal/rules';
import { inspect, Skia, startSkia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pageElements, setBrush, setTool, startText, undo } from '@/stores/editor';
import { handed, workletFaults } from '@/testing/worklets';
import PageEditor from '../../../../app/page/[id]';

const mockDevice = { isBusy: false };

jest.mock('@shopify/react-native-skia', () => require('@/testing/phone-skia'));
jest.mock('expo-asset', () => ({}));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useLocalSearchParams: () => ({ id: mockDevice.pageId }),
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@/components/daily/NewDayOffer', () => ({ NewDayOffer: 'NewDayOffer' }));
jest.mock('@/components/editor/panels/EditorDock', () => ({ EditorDock: 'EditorDock' }));
jest.mock('@/components/editor/panels/EditorHeader', () => ({ EditorHeader: 'EditorHeader' }));
jest.mock('@/components/photos/add-photos', () => ({}));
jest.mock('@/lib/bundled-file', () => ({
  readBundledFile: async () =>
    require('node:fs').readFileSync(
      require.resolve('@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf'),
    ),
}));
jest.mock('@/lib/crash-reports', () => ({ reportError: jest.fn() }));
jest.mock('@/lib/starter-assets', () => ({ starterAssetModule: () => undefined }));
jest.mock('@/stores/session', () => ({ isPremium: () => true }));
jest.mock('@/stores/sync', () => ({ useSync: () => new Map() }));
jest.mock('@/stores/account', () => ({
  accountId: () => 'me',
  deviceStore: () => mockDevice.store,
  fileShelf: () => mockDevice.shelf,
  useJournals: (select) => require('zustand').useStore(mockDevice.store.state, select),
  useElements: () => undefined,
  readNote: () => undefined,
  writeNote: () => undefined,
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN(task, ...parts) {
    if (!mockDevice.isBusy) task(...parts);
  },
}));
jest.mock('react-native-reanimated', () => require('@/testing/worklets').watchedReanimated());

const SIZE = { width: 390, height: 660 };
const PATIENTLY = { timeout: 30_000 };
const square = {
  shapeType: 'rectangle',
  width: 200,
  height: 200,
  fill: '#ff0000',
  borderColour: '#000000',
  borderWidth: 0,
};

const hosts = (type) => screen.container.queryAll((node) => node.type === type);
const eventually = (check) => waitFor(check, PATIENTLY);

function touch(handler, x, y, pointerType = PointerType.TOUCH, resting = []) {
  const touches = [{ id: resting.length, ...toScreen(restingView(SIZE), { x, y }) }];
  const numberOfTouches = resting.length + (handler === 'onTouchesUp' ? 0 : 1);
  const event = {
    allTouches: [...resting, ...touches],
    changedTouches: touches,
    numberOfTouches,
    pointerType,
  };
  return act(async () =>
    getByGestureTestId('canvas-touches').handlers[handler](event, { activate() {}, end() {} }),
  );
}

async function mount() {
  await render(
    <GestureHandlerRootView>
      <PageEditor />
    </GestureHandlerRootView>,
  );
  await fireEvent(screen.getByTestId('page-desk'), 'layout', { nativeEvent: { layout: SIZE } });
}

beforeAll(startSkia);

beforeEach(async () => {
  const store = await DeviceStore.open({ storage: memoryStorage(), shelf: memoryShelf(), newId: randomUUID });
  const journal = freshJournal({ id: randomUUID(), ownerId: 'me', title: 'Rome', ...colourCover('#000000') });
  const page = freshPage({ id: randomUUID(), journalId: journal.id });
  const background = { ...page.background, type: 'solid' };
  const element = freshElement(
    { kind: 'shape', payload: square },
    { id: randomUUID(), pageId: page.id, x: 300, y: 300 },
  );
  await store.openElements(page.id);
  await store.commit([
    adding('journal', journal),
    addingPage({ ...page, background }, 'end'),
    adding('element', element),
  ]);
  const files = memoryShelf();
  const shelf = {
    ...files,
    uriOf: async (name) => ((await files.has(name)) ? `file:///${name}` : undefined),
  };
  Object.assign(mockDevice, { store, shelf, pageId: page.id, isBusy: false });

  await mount();
  await eventually(() => expect(hosts('SkiaImage')).toHaveLength(1));
});

it('paints the page, and carries an element without the JavaScript thread', async () => {
  const picture = inspect(hosts('SkiaImage')[0].props.image);
  expect(picture.at(picture.size[0] / 2, picture.size[1] / 2)).toEqual([255, 0, 0, 255]);

  await touch('onTouchesDown', 300, 300);
  await touch('onTouchesMove', 340, 300);
  mockDevice.isBusy = true;
  await touch('onTouchesMove', 700, 400);
  const shift = () => hosts('SkiaImage')[0].parent.props.transform.get().slice(0, 2);
  await eventually(() =>
    expect(shift()).toEqual([{ translateX: expect.closeTo(400) }, { translateY: expect.closeTo(100) }]),
  );
  expect(pageElements()).toMatchObject([{ x: 300, y: 300 }]);

  mockDevice.isBusy = false;
  await touch('onTouchesUp', 700, 400);
  expect(pageElements()).toMatchObject([{ x: 700, y: 400 }]);
  await eventually(() =>
    expect(shift()).toEqual([{ translateX: expect.closeTo(0) }, { translateY: expect.closeTo(0) }]),
  );
  await act(undo);
  expect(pageElements()).toMatchObject([{ x: 300, y: 300 }]);
});

it("draws with a stylus's pressure, and erases", async () => {
  await act(async () => (setTool('draw'), setBrush({ brush: 'chalk', size: 20 })));
  getByGestureTestId('stylus-pressure').handlers.onBegin({ stylusData: { pressure: 0.8 } });
  await touch('onTouchesDown', 100, 900, PointerType.STYLUS);
  await touch('onTouchesMove', 900, 900, PointerType.STYLUS);
  const liveAlpha = () =>
    withSurface(Skia, PAGE_BOX, (surface) => {
      surface.getCanvas().drawPicture(hosts('SkiaPicture').at(-1).props.picture.get());
      const { at } = inspect(surface.makeImageSnapshot());
      return Math.max(...[300, 400, 500, 600].map((x) => at(x, 900)[3]));
    });
  expect(await liveAlpha()).toBeGreaterThan(100);
  await touch('onTouchesUp', 900, 900, PointerType.STYLUS);
  expect(pageElements()[1].payload).toMatchObject({
    brush: 'chalk',
    points: [
      [0, 0, 0.8],
      [800, 0, 0.8],
    ],
  });
  await eventually(() => expect(hosts('SkiaImage')).toHaveLength(2));
  expect(await liveAlpha()).toBe(0);

  await act(async () => setTool('erase'));
  await eventually(() => expect(hosts('SkiaMask')).toHaveLength(1));
  await touch('onTouchesDown', 500, 800, PointerType.STYLUS);
  await touch('onTouchesUp', 500, 1000, PointerType.STYLUS);
  expect(pageElements()[1].payload.breaks).toEqual([2]);
});

it('inks with a stylus that lands after a resting hand, though the phone calls it a finger', async () => {
  const clock = jest.spyOn(performance, 'now');
  const hand = [{ id: 0, ...toScreen(restingView(SIZE), { x: 900, y: 1200 }) }];
  async function lineBesideHand(y, afterMs) {
    clock.mockReturnValue(performance.now() + afterMs);
    await touch('onTouchesDown', 100, y, PointerType.TOUCH, hand);
    await touch('onTouchesUp', 500, y, PointerType.TOUCH, hand);
  }
  const lineCount = () => (pageElements()[1].payload.breaks?.length ?? 0) + 1;
  await act(async () => (setTool('draw'), setBrush({ brush: 'pen', size: 6 })));
  await touch('onTouchesDown', 100, 700, PointerType.STYLUS);
  await touch('onTouchesUp', 500, 700, PointerType.STYLUS);

  clock.mockReturnValue(performance.now());
  await touch('onTouchesDown', 900, 1200);
  await lineBesideHand(800, 500);
  await lineBesideHand(900, 100);
  await touch('onTouchesUp', 900, 1200);
  expect(lineCount()).toBe(3);

  // Two that land together are a pinch.
  await touch('onTouchesDown', 900, 1200);
  await lineBesideHand(1000, 50);
  await touch('onTouchesUp', 900, 1200);
  expect(lineCount()).toBe(3);
  expect(pageElements()).toHaveLength(2);
  clock.mockRestore();
});

it('keeps the words being typed, at their measured size, when the editor is left', async () => {
  await act(async () => startText());
  await fireEvent.changeText(screen.getByTestId('text-entry'), 'Gelato by the fountain');
  await screen.unmount();
  const saved = () => mockDevice.store.snapshot.elements.get(mockDevice.pageId)[1].payload;
  expect(saved().text).toBe('Gelato by the fountain');
  await eventually(() => expect(saved().width).toBeGreaterThan(300));
});

it('hands the UI thread nothing that it cannot run', async () => {
  await touch('onTouchesDown', 300, 300);
  await touch('onTouchesUp', 300, 300);
  const callbacks = ['canvas-touches', 'stylus-pressure']
    .flatMap((id) => Object.values(getByGestureTestId(id).handlers))
    .filter((handler) => typeof handler === 'function');
  const worklets = [...callbacks, ...handed];
  expect(worklets.length).toBeGreaterThan(20);
  expect(workletFaults(worklets)).toEqual([]);
});

it('stores a picture of the page that is left, and opens from it', async () => {
  const write = jest.spyOn(mockDevice.shelf, 'write');
  expect(hosts('ExpoImage')).toEqual([]);
  await screen.unmount();
  await eventually(() => expect(write).toHaveBeenCalledTimes(2));
  await mount();
  await eventually(() => expect(hosts('ExpoImage')[0].props.source.uri).toContain(mockDevice.pageId));
});
