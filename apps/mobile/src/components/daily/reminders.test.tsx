import { dayPageId } from '@junk-journal/rules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';
import { AppState, Platform } from 'react-native';
import { weekStart } from '@/lib/locale';
import { openPage } from '@/lib/navigation';
import { accountId, openAccount } from '@/stores/account';
import { useSession } from '@/stores/session';
import { ReminderOffer } from './ReminderOffer';
import { ReminderSettings } from './ReminderSettings';
import { useDailyVisit } from './use-daily-visit';
import { useReminders } from './use-reminders';

const mockPhone = { timeZone: 'Europe/London' };
jest.mock('expo-notifications/build/NotificationScheduler', () => ({}));
jest.mock('expo-notifications', () => ({
  // The library's own check of a trigger, which throws on one that it cannot take.
  parseTrigger: jest.requireActual('expo-notifications/build/scheduleNotificationAsync').parseTrigger,
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: jest.fn(async () => (mockPhone.permission = mockPhone.answer)),
  setNotificationChannelAsync: async () => null,
  dismissAllNotificationsAsync: async () => {},
  cancelAllScheduledNotificationsAsync: async () => (mockPhone.pending = []),
  scheduleNotificationAsync: async ({ trigger }) =>
    mockPhone.pending.push(require('expo-notifications').parseTrigger(trigger)),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => (mockPhone.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => ((mockPhone.tap = listener), { remove() {} }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true, timeZone: mockPhone?.timeZone }],
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-constants', () => ({}));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-router', () => ({ usePathname: () => mockPhone.path }));
jest.mock('@/components/ui/notify');
jest.mock('@/lib/file-shelf', () => ({ openFileShelf: require('@junk-journal/device-store').memoryShelf }));
jest.mock('@/lib/navigation', () => ({ openPage: jest.fn() }));
jest.mock('@/lib/crash-reports', () => ({ reportError: (error) => mockPhone.errors.push(error) }));
jest.mock('@/stores/sync', () => ({ useSync: require('zustand').create(() => ({ hasHistory: true })) }));
jest.mock('@/stores/session', () => ({ useSession: require('zustand').create(() => ({})) }));

const GRANTED = { granted: true, canAskAgain: true };
const PATIENTLY = { timeout: 30_000 };

function App() {
  useDailyVisit();
  useReminders();
  return (
    <>
      <ReminderOffer isDue />
      <ReminderSettings />
    </>
  );
}

const setDay = (day) => jest.setSystemTime(new Date(2027, 4, day, 9));
const foreground = () => act(async () => mockPhone.stateListeners.forEach((listener) => listener('active')));
const weekly = () => mockPhone.pending.filter(({ type }) => type === 'weekly');
const expectWeekdays = (weekdays) =>
  waitFor(() => expect(weekly().map(({ weekday }) => weekday)).toEqual(weekdays), PATIENTLY);

async function launchAndAccept() {
  await render(<App />);
  const accept = await screen.findByRole('button', { name: 'Remind me' }, PATIENTLY);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await fireEvent.press(accept);
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  // A Monday, which the library numbers 2.
  setDay(10);
  const permission = { granted: false, canAskAgain: true };
  Object.assign(mockPhone, {
    permission,
    answer: GRANTED,
    pending: [],
    errors: [],
    lastTap: null,
    path: '/daily',
    stateListeners: new Set(),
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    mockPhone.stateListeners.add(listener);
    return { remove: () => mockPhone.stateListeners.delete(listener) };
  });
  useSession.setState({ phase: 'signed-in' });
  await openAccount(randomUUID());
});

afterEach(() => expect(mockPhone.errors).toEqual([]));

it('starts the week on the day that the phone is set to', () => expect(weekStart).toBe(1));

it('asks in context, then reminds at the chosen time on every day but an opened one', async () => {
  await launchAndAccept();
  await expectWeekdays([1, 3, 4, 5, 6, 7]);
  expect(screen.queryByText('Remind me')).toBeNull();
  expect(mockPhone.pending.length).toBeLessThanOrEqual(64);
  expect(mockPhone.pending[6]).toMatchObject(
    Platform.OS === 'ios'
      ? { type: 'calendar', year: 2027, month: 5, day: 17, hour: 20, minute: 0, repeats: false }
      : { type: 'date', timestamp: new Date(2027, 4, 17, 20).getTime(), channelId: 'daily-reminder' },
  );

  await fireEvent.press(screen.getByText('Reminder time'));
  await fireEvent(
    screen.getByTestId('reminder-time-picker'),
    'valueChange',
    {},
    new Date('2000-01-01T17:45:00Z'),
  );
  expect(screen.getByText('17:45')).toBeTruthy();
  await waitFor(() => expect(weekly()[0]).toMatchObject({ hour: 17, minute: 45 }), PATIENTLY);

  setDay(11);
  await foreground();
  await expectWeekdays([1, 2, 4, 5, 6, 7]);

  // West over the date line: Monday again, with Tuesday opened already.
  setDay(10);
  await foreground();
  await expectWeekdays([1, 4, 5, 6, 7]);

  await fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', false);
  await waitFor(() => expect(mockPhone.pending).toEqual([]), PATIENTLY);
});

it('schedules afresh in a new timezone, and keeps the reminders until a sign-out', async () => {
  await launchAndAccept();
  await expectWeekdays([1, 3, 4, 5, 6, 7]);
  const before = mockPhone.pending;
  mockPhone.timeZone = 'Europe/Athens';
  await foreground();
  await waitFor(() => expect(mockPhone.pending).not.toBe(before), PATIENTLY);

  await screen.unmount();
  await expectWeekdays([1, 3, 4, 5, 6, 7]);
  await render(<App />);
  useSession.setState({ phase: 'signed-out' });
  await screen.unmount();
  await waitFor(() => expect(mockPhone.pending).toEqual([]), PATIENTLY);
});

it('says so when notifications are refused, and starts once they are allowed', async () => {
  mockPhone.answer = { granted: false, canAskAgain: false };
  await launchAndAccept();
  await screen.findByText('Allow notifications', {}, PATIENTLY);
  expect(mockPhone.pending).toEqual([]);

  mockPhone.permission = GRANTED;
  await foreground();
  await expectWeekdays([1, 3, 4, 5, 6, 7]);
  expect(screen.queryByText('Allow notifications')).toBeNull();
});

it('opens today’s page for a tap that launched the app, once it has landed, and for a later tap', async () => {
  Object.assign(mockPhone, { lastTap: {}, path: '/' });
  await render(<App />);
  expect(openPage).not.toHaveBeenCalled();
  mockPhone.path = '/daily';
  await screen.rerender(<App />);
  expect(mockPhone.lastTap).toBeNull();

  setDay(12);
  await act(async () => mockPhone.tap({}));
  expect(openPage.mock.calls).toEqual(
    ['2027-05-10', '2027-05-12'].map((date) => [dayPageId(accountId(), date)]),
  );
});
