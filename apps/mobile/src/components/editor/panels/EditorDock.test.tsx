import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { addPhotos } from '@/components/photos/add-photos';
import { pickPhotos } from '@/components/photos/pick-photos';
import { dismissToast } from '@/components/ui/notify';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { queryClient } from '@/lib/query-client';
import { deviceStore, openAccount } from '@/stores/account';
import { insertContent, openEditor, pageElements, undo, useEditor } from '@/stores/editor';
import { ensureDayPage } from '@/stores/today';
import { EditorDock } from './EditorDock';

jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.mock('@react-native-community/slider', () => 'Slider');
jest.mock('expo-asset', () => ({}));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: false }) }));
jest.mock('expo-router', () => ({ useFocusEffect() {}, usePathname: () => '/page' }));
jest.mock('@/components/assets/AssetBrowser', () => ({}));
jest.mock('@/components/page-view', () => ({ ContentPreview: 'ContentPreview' }));
jest.mock('@/components/photos/pick-photos', () => ({ pickPhotos: jest.fn() }));
jest.mock('@/lib/crash-reports', () => ({ reportError: jest.fn() }));
jest.mock('@/lib/server-address', () => ({ serverAddress: 'https://journal.example' }));
jest.mock('@/lib/starter-assets', () => ({ starterAssetModule: () => undefined }));
jest.mock('@/lib/file-shelf', () => ({ openFileShelf: require('@junk-journal/device-store').memoryShelf }));
jest.mock('@/stores/session', () => ({
  isPremium: () => false,
  usePremium: () => false,
  useSession: () => null,
}));

const STAR = {
  shapeType: 'star',
  width: 200,
  height: 200,
  fill: '#ff0000',
  borderColour: '#000000',
  borderWidth: 0,
};

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const expectOnPage = (fields) =>
  waitFor(() => expect(pageElements()).toMatchObject([fields]), { timeout: 30_000 });

async function openDay(date) {
  const pageId = ensureDayPage(date);
  await deviceStore().openElements(pageId);
  openEditor(pageId);
  return pageId;
}

async function mountWithStar() {
  await openDay('2027-01-05');
  insertContent([{ kind: 'shape', payload: STAR }]);
  await render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <OverlayHost>
          <EditorDock />
        </OverlayHost>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}

beforeEach(() => openAccount(require('node:crypto').randomUUID()));
// Both keep timers, which would keep Jest from ending.
afterAll(() => {
  queryClient.clear();
  dismissToast();
});

test('a slider previews under the finger and saves once, and a screen reader saves each step', async () => {
  await mountWithStar();
  await press('Opacity');
  const slider = (event, value) =>
    fireEvent(screen.container.queryAll(({ type }) => type === 'Slider')[0], event, value);
  await slider('slidingStart', 100);
  await slider('valueChange', 70);
  await slider('valueChange', 40);
  expect(useEditor.getState().previewed).toMatchObject([{ after: { opacity: 0.4 } }]);
  await expectOnPage({ opacity: 1 });
  await slider('slidingComplete', 40);
  await expectOnPage({ opacity: 0.4 });
  await act(undo);
  await expectOnPage({ opacity: 1 });

  await slider('valueChange', 90);
  await expectOnPage({ opacity: 0.9 });
});

test("a screen reader moves, scales and rotates an element by its row's actions", async () => {
  await mountWithStar();
  await press('Layers');
  for (const actionName of ['Move right', 'Make larger', 'Rotate left']) {
    const row = screen.getByRole('checkbox', { name: 'Star' });
    expect(row.props.accessibilityActions).toContainEqual({ name: actionName, label: actionName });
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  }
  await expectOnPage({ x: 560, scale: 1.1, rotation: 345 });
});

test('photos land on the page that they were chosen for, though another is open by then', async () => {
  const chosenFor = await openDay('2027-01-05');
  pickPhotos.mockImplementation(async () => {
    await openDay('2027-01-04');
    return [{ imageKey: 'a'.repeat(64), width: 400, height: 300 }];
  });
  await addPhotos('gallery');
  expect(pageElements()).toEqual([]);
  expect(await deviceStore().readElements(chosenFor)).toMatchObject([{ kind: 'image' }]);
});
