import { BackendFailure } from '@junk-journal/backend-client';
import { withSurface } from '@junk-journal/canvas';
import { STARTER_ASSETS } from '@junk-journal/catalogue';
import { liveRecords } from '@junk-journal/device-store';
import { inspect, Skia, startSkia } from '@shopify/react-native-skia';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { pickPhotos } from '@/components/photos/pick-photos';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { readKeptCatalogue } from '@/lib/kept-catalogue';
import { openPaywall } from '@/lib/navigation';
import { queryClient } from '@/lib/query-client';
import { deviceStore, openAccount } from '@/stores/account';
import { openEditor, pageElements } from '@/stores/editor';
import { backend } from '@/stores/session';
import { ensureDayPage } from '@/stores/today';
import { AssetBrowser } from './AssetBrowser';

jest.mock('@shopify/react-native-skia', () => require('@/testing/phone-skia'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ uri: 'bundled' }) } }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: true }) }));
jest.mock('expo-router', () => ({ useIsFocused: () => false, usePathname: () => '/page' }));
jest.mock('@/components/photos/pick-photos', () => ({ pickPhotos: jest.fn() }));
jest.mock('@/lib/crash-reports', () => ({ reportError: jest.fn() }));
jest.mock('@/lib/navigation', () => ({ openPaywall: jest.fn() }));
jest.mock('@/lib/server-address', () => ({ serverAddress: 'https://journal.example' }));
jest.mock('@/lib/starter-assets', () => ({ starterAssetModule: () => undefined }));
jest.mock('@/lib/file-shelf', () => ({
  openFileShelf: () => ({
    ...require('@junk-journal/device-store').memoryShelf(),
    names: async () => [],
    uriOf: async () => 'shelved',
  }),
}));
jest.mock('@/stores/session', () => ({
  backend: { request: jest.fn() },
  isPremium: () => false,
  usePremium: () => false,
  useSession: () => null,
}));

const PATIENTLY = { timeout: 30_000 };
const [STARTER] = STARTER_ASSETS;
const served = (name, fields) => ({ ...STARTER, id: randomUUID(), name, tags: [], ...fields });
const CATALOGUE = [
  ...STARTER_ASSETS,
  ...Array.from({ length: 600 }, (_, at) => served(`Filler ${at}`)),
  served('Gilded quagga', { isPremium: true }),
  served('Plain quagga'),
];

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, PATIENTLY));
const layOut = async (testID) =>
  fireEvent(await screen.findByTestId(testID, {}, PATIENTLY), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });

async function openBrowser(initialTab) {
  const onClose = jest.fn();
  await render(
    <QueryClientProvider client={queryClient}>
      <OverlayHost>
        <AssetBrowser visible initialTab={initialTab} onClose={onClose} />
      </OverlayHost>
    </QueryClientProvider>,
  );
  await layOut('tile-grid');
  return onClose;
}

beforeAll(startSkia);
beforeEach(async () => {
  await openAccount(randomUUID());
  const pageId = ensureDayPage();
  await deviceStore().openElements(pageId);
  openEditor(pageId);
});
afterEach(() => queryClient.clear());

test('searches the catalogue, keeps it on the device, and inserts only what is unlocked', async () => {
  backend.request.mockResolvedValue({ version: 'one', items: CATALOGUE });
  const onClose = await openBrowser('stickers');
  await waitFor(
    async () => expect(await readKeptCatalogue()).toEqual({ version: 'one', items: CATALOGUE }),
    PATIENTLY,
  );
  expect(screen.getAllByTestId('tile').length).toBeLessThan(50);

  await fireEvent.changeText(screen.getByLabelText('Search stickers'), 'Quaggas');
  await press('switch', 'Favourite Gilded quagga');
  await press('button', 'Gilded quagga, Premium');
  expect(openPaywall).toHaveBeenCalledWith('asset');
  expect(liveRecords(deviceStore().snapshot.tables.favourite)).toMatchObject([
    { asset: { name: 'Gilded quagga' } },
  ]);

  await press('button', 'Plain quagga');
  await waitFor(() => expect(onClose).toHaveBeenCalled(), PATIENTLY);
  expect(pageElements()).toMatchObject([
    { kind: 'sticker', x: 540, y: 720, payload: { assetId: CATALOGUE.at(-1).id } },
  ]);
});

test('lifts a photographed thing off its background and puts it on the page, offline', async () => {
  backend.request.mockRejectedValue(new BackendFailure('offline', 'Offline'));
  const photo = await withSurface(Skia, { width: 200, height: 160 }, (surface) => {
    const red = Skia.Paint();
    red.setColor(Skia.Color('#ff0000'));
    surface.getCanvas().clear(Skia.Color('#406080'));
    surface.getCanvas().drawCircle(100, 80, 50, red);
    return surface.makeImageSnapshot().encodeToBytes();
  });
  pickPhotos.mockResolvedValue([
    { imageKey: await deviceStore().pictures.keep(photo), width: 200, height: 160 },
  ]);
  const onClose = await openBrowser('favourites');

  await press('button', 'Take a photo');
  await layOut('cut-stage');
  await screen.findByTestId('cut-result', {}, PATIENTLY);
  expect(screen.getByRole('radio', { name: 'Lift off' })).toBeChecked();
  await press('button', 'Add to page');
  await waitFor(() => expect(onClose).toHaveBeenCalled(), PATIENTLY);

  const cutOut = inspect(await deviceStore().pictures.read(pageElements()[0].payload.imageKey));
  expect([cutOut.size, cutOut.at(50, 50), cutOut.at(2, 2)[3]]).toEqual([[100, 100], [255, 0, 0, 255], 0]);
});

test('pictures that are added together keep their order', async () => {
  backend.request.mockRejectedValue(new BackendFailure('offline', 'Offline'));
  const imageKeys = [...'c1a9f3b7'].map((digit) => digit.repeat(64));
  pickPhotos.mockResolvedValue(imageKeys.map((imageKey) => ({ imageKey, width: 200, height: 160 })));
  const onClose = await openBrowser('favourites');
  await press('button', 'Add pictures');
  await press('switch', 'Select');
  await press('button', 'Select all');
  await press('button', 'Add to page');
  await waitFor(() => expect(onClose).toHaveBeenCalled(), PATIENTLY);
  expect(pageElements().map(({ payload }) => payload.imageKey)).toEqual(imageKeys);
});

test('shows how far adding pictures has got, and the buttons again afterwards', async () => {
  backend.request.mockRejectedValue(new BackendFailure('offline', 'Offline'));
  let report, finish;
  pickPhotos.mockImplementation(({ onProgress }) => {
    report = onProgress;
    return new Promise((resolve) => (finish = resolve));
  });
  await openBrowser('favourites');
  await press('button', 'Add pictures');
  for (const done of [0, 2]) {
    await act(() => report(done, 3));
    expect(screen.getByText(`Adding picture ${done + 1} of 3`)).toBeOnTheScreen();
  }
  await act(() => finish([]));
  expect(screen.queryByText(/^Adding picture/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Add pictures' })).toBeOnTheScreen();
});
