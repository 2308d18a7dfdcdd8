import { network } from '@/testing/phone-network';
import { BUILT_IN_TEMPLATES } from '@junk-journal/catalogue';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { BackHandler, Keyboard } from 'react-native';
import { startSkia } from '@/testing/phone-skia';
import { handed, workletFaults } from '@/testing/worklets';

// The router's own mocks would swap Reanimated for one that does nothing.
jest.mock('expo-router/build/testing-library/mocks', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `junkjournal://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('react-native-reanimated', () => require('@/testing/worklets').watchedReanimated());
jest.mock('react-native-gesture-handler', () => require('@/testing/worklets').watchedGestureHandler());
jest.mock('@shopify/react-native-skia', () => require('@/testing/phone-skia'));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@/lib/server-address', () => ({ serverAddress: 'https://journal.example' }));
jest.mock('@/lib/starter-assets', () => ({ starterAssetModule: () => undefined }));
jest.mock('@/lib/bundled-file', () => ({
  readBundledFile: async () =>
    require('node:fs').readFileSync(
      require.resolve('@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf'),
    ),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  useNetworkState: () => ({ isConnected: false }),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelAllScheduledNotificationsAsync() {},
  dismissAllNotificationsAsync() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

const USER = {
  id: '0b0e7a52-6f0c-4f6e-9d43-0c5a3f1f7a11',
  email: 'ada@example.com',
  createdAt: '2026-01-01T00:00:00.000Z',
  isPremium: false,
  premiumUntil: null,
  isCurator: false,
  streakCurrent: 0,
  streakBest: 0,
  lastDailyDate: null,
  timezone: 'UTC',
};
const PATIENTLY = { timeout: 30_000 };
const LAYOUT = { x: 0, y: 0, width: 390, height: 640 };

const timers = [];
const visited = new Set();
const backListeners = [];
let app;

/** The stores change when storage and timers say so, and not within `act`. */
const errors = () =>
  console.error.mock.calls.map((parts) => parts.join(' ')).filter((error) => !error.includes('act('));

/** Jest lays nothing out, and much is mounted only once its parent has a size. */
async function layOut(told = new Set()) {
  const waiting = screen.container.queryAll((node) => node.props.onLayout && !told.has(node));
  if (waiting.length === 0) return;
  await act(async () => {
    for (const node of waiting) {
      told.add(node);
      node.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} });
    }
  });
  await layOut(told);
}

async function sees(words) {
  await layOut();
  expect(errors()).toEqual([]);
  await waitFor(() => expect(screen.getAllByText(words)).not.toHaveLength(0), PATIENTLY);
  visited.add(app.getSegments().join('/'));
}

/** By label or words: finding by role would take most of this test's time. */
async function press(name) {
  const target = await waitFor(
    () => screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1),
    PATIENTLY,
  );
  await fireEvent.press(target);
}

const pressBack = () => act(async () => [...backListeners].reverse().some((listener) => listener()));

async function visit(path, words) {
  await act(async () => router.push(path));
  await sees(words);
}

beforeAll(startSkia);
afterAll(() => timers.forEach(clearTimeout));

it('signs in, and works on every screen without a connection', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
  network.answer = ({ url }) => url.endsWith('/auth/sign-in') && { token: 'a'.repeat(43), user: USER };
  app = renderRouter('./app');
  jest.useRealTimers();
  // Caches and retries set timers of minutes, which would keep Jest from ending.
  const schedule = setTimeout;
  globalThis.setTimeout = (...parts) => timers[timers.push(schedule(...parts)) - 1];
  await app;

  await sees('Junk Journal');
  await press('Forgot your login?');
  await sees('Reset your password');
  await press('Back');
  await fireEvent.changeText(screen.getByLabelText('E-mail'), USER.email);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign in');
  await sees('0 of 3 journals');

  await press('Daily');
  await sees('Day streak');
  expect(screen.getByTestId('streak-current')).toHaveTextContent('1');
  await press('Start today’s page');
  await sees('Start with a photo, some words or a sticker.');
  await press('Text');
  await fireEvent.changeText(screen.getByTestId('text-entry'), 'Gelato');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await press('Layers');
  await sees('Gelato');
  expect(dismissKeyboard).toHaveBeenCalled();
  await pressBack();
  expect(screen.queryByTestId('layer-row')).toBeNull();
  await press('Draw');
  await sees('Eraser');
  await press('More colours');
  await press('Any colour');
  await sees('Palettes');
  await pressBack();
  await press('Sticker');
  await sees('Showing what is on this device');
  await pressBack();
  await press('Done');

  await press(/Leaf through your days/);
  await sees('1 of 1');
  await press('3D');
  await sees('Cover');
  await press('Grid');
  await sees('Select');
  await press('Add page');
  await sees('Add pages');
  await press('Add page');
  await sees('2 pages');
  expect(screen.getAllByTestId('grid-page')).toHaveLength(2);
  await press('Back');

  await press('Collection');
  await sees('Offline — try again');
  await press('Favourites');
  await sees('Start your stash');
  await visit(`/template/${BUILT_IN_TEMPLATES[0].id}`, 'Import');
  await visit('/settings', 'Daily reminder');
  await visit('/bin', 'Nothing here');
  await visit('/paywall', 'Room for everything');
  await visit('/community', 'Most votes');
  await visit('/not-synced', 'Sync now');

  const routes = readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|not-found|^index/.test(file))
    .map((file) => file.replace('.tsx', ''));
  expect([...visited].sort()).toEqual(routes.sort());
  expect(handed.size).toBeGreaterThan(100);
  expect(workletFaults()).toEqual([]);
  expect(errors()).toEqual([]);
}, 300_000);

it('finds what a worklet could not use', () => {
  const [plain, table] = [() => 1, new Map()];
  const careless = () => {
    'worklet';
    return plain() + table.size;
  };
  expect(workletFaults([careless])).toEqual([
    expect.stringMatching(/plain$/),
    expect.stringMatching(/table$/),
  ]);
});
