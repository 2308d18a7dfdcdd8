import {
  adding,
  addingPages,
  colourCover,
  DEFAULT_PAPER,
  freshJournal,
  pagesPlacedBy,
} from '@junk-journal/rules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { haptics } from '@/lib/haptics';
import { deviceStore, openAccount } from '@/stores/account';
import { useJournal, usePagesOf } from '@/stores/journal-pages';
import { readJournal } from '@/stores/page-actions';
import { edgeSpeed, gridLayoutFor, slotAt, slotOrigin } from './grid-layout';
import { GridMode } from './GridMode';

jest.mock('expo-router', () => ({ useIsFocused: () => true, router: {} }));
jest.mock('@/components/page-view', () => ({ PageThumbnail: 'PageThumbnail', holdPreviews: () => () => {} }));
jest.mock('@/components/ui/Icon', () => ({ Icon: 'Icon' }));
jest.mock('@/components/ui/notify');
jest.mock('@/lib/crash-reports', () => ({ reportError: jest.fn() }));
jest.mock('@/lib/file-shelf', () => ({ openFileShelf: require('@junk-journal/device-store').memoryShelf }));
jest.mock('@/lib/haptics', () => ({ haptics: { tick: jest.fn(), lift: jest.fn() } }));
jest.mock('@/lib/locale', () => ({ formatDate: (date) => date }));
jest.mock('@/stores/session', () => ({ isPremium: () => true }));
jest.mock('@/stores/sync', () => ({ useIsOnlyOnDevice: () => false }));
jest.mock('@/stores/today', () => ({ useToday: () => '2027-01-06' }));

const VIEWPORT = { width: 390, height: 660 };
const LAYOUT = gridLayoutFor(VIEWPORT, { size: 'medium', paired: false }, 2);

function centreOf(layout, slot, scrolled = 0) {
  const { x, y } = slotOrigin(layout, slot);
  return { x: x + layout.pageWidth / 2, y: y + layout.pageHeight / 2 - scrolled };
}

function Grid({ journalId }) {
  const journal = useJournal(journalId);
  return (
    <GridMode
      journal={journal}
      pages={usePagesOf(journal)}
      index={0}
      bar={null}
      onTask={() => {}}
      onAdd={() => {}}
    />
  );
}

async function mountGrid(pageCount) {
  await openAccount(randomUUID());
  const journal = freshJournal({
    id: randomUUID(),
    ownerId: randomUUID(),
    title: 'Trips',
    ...colourCover('#aabbcc'),
  });
  const added = addingPages(
    journal.id,
    'start',
    Array(pageCount).fill({ background: DEFAULT_PAPER }),
    randomUUID,
  );
  await deviceStore().commit([adding('journal', journal), ...added]);
  const onRender = jest.fn();
  await render(
    <GestureHandlerRootView>
      <Profiler id="grid" onRender={onRender}>
        <Grid journalId={journal.id} />
      </Profiler>
    </GestureHandlerRootView>,
  );
  await fireEvent(screen.getByTestId('grid-desk'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  const pageIds = pagesPlacedBy(added);
  const firstFive = () =>
    readJournal(journal.id)
      .pages.slice(0, 5)
      .map(({ id }) => pageIds.indexOf(id) + 1);
  return { firstFive, onRender };
}

const finger = (callback, ...args) =>
  act(async () => getByGestureTestId('hold-and-drag').handlers[callback](...args));

async function lift(slot) {
  await finger('onBegin', centreOf(LAYOUT, slot));
  await finger('onStart', centreOf(LAYOUT, slot));
  await screen.findByTestId('carried-pages', { includeHiddenElements: true });
}

const settled = () =>
  waitFor(() => expect(screen.queryByTestId('carried-pages', { includeHiddenElements: true })).toBeNull(), {
    timeout: 30_000,
  });

it('mounts a screenful of a thousand pages, and drags with no render or write until the drop', async () => {
  const { firstFive, onRender } = await mountGrid(1000);
  expect(screen.getAllByTestId('grid-page').length).toBeLessThan(30);

  await lift(4);
  expect(haptics.lift).toHaveBeenCalledTimes(1);
  const { queue } = deviceStore().snapshot;
  onRender.mockClear();
  for (const slot of [5, 8, 3, 1, 0]) await finger('onUpdate', centreOf(LAYOUT, slot));
  expect(onRender).not.toHaveBeenCalled();
  expect(deviceStore().snapshot.queue).toBe(queue);

  await finger('onEnd', centreOf(LAYOUT, 0), true);
  await settled();
  expect(firstFive()).toEqual([5, 1, 2, 3, 4]);
});

it('moves nothing when the system takes the touch away', async () => {
  const { firstFive } = await mountGrid(5);
  await lift(4);
  await finger('onUpdate', centreOf(LAYOUT, 0));
  await finger('onEnd', centreOf(LAYOUT, 0), false);
  await settled();
  expect(firstFive()).toEqual([1, 2, 3, 4, 5]);
});

it('moves pages by screen-reader actions', async () => {
  const { firstFive } = await mountGrid(5);
  const perform = (name, label) => {
    const page = screen.getByRole('button', { name });
    const action = page.props.accessibilityActions.find((each) => each.label === label);
    return fireEvent(page, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  };
  await perform('Page 2', 'Move later');
  await perform('Page 5', 'Move to the start');
  await perform('Page 1', 'Move earlier');
  expect(firstFive()).toEqual([5, 1, 3, 2, 4]);
});

it('finds the slot under a finger at every size, width and scroll position', () => {
  for (const width of [320, 390, 820]) {
    for (const paired of [false, true]) {
      const layouts = ['small', 'medium', 'large'].map((size) =>
        gridLayoutFor({ width, height: 600 }, { size, paired }, 1),
      );
      expect(new Set(layouts.map(({ columns }) => columns)).size).toBe(3);
      for (const layout of layouts) {
        expect(layout.pageWidth).toBeGreaterThanOrEqual(44);
        for (const slot of [0, 1, 2, 3, 57, 999, 3649]) {
          const { x, y } = centreOf(layout, slot);
          expect(slotAt(layout, x, y)).toBe(slot);
        }
      }
    }
  }
});

it('scrolls only near an edge, faster the nearer and the longer', () => {
  const [middle, near, nearer, edge] = [300, 530, 570, 600].map((y) => edgeSpeed(y, 600, 0));
  expect(middle).toBe(0);
  expect(0 < near && near < nearer && nearer < edge).toBe(true);
  expect(edgeSpeed(-40, 600, 0)).toBe(-edge);
  expect(edgeSpeed(600, 600, 3)).toBeGreaterThan(edge);
});
