import { create } from 'zustand';
import { accountId, readNote, useNote, writeNote } from './account';

export type BrowserTab = 'stickers' | 'images' | 'shapes' | 'favourites';

export interface Place {
  query: string;
  /** A category, a folder or a kind of shape. Null shows all. */
  group: string | null;
  /** The first tile in view. */
  index: number;
}

export const START: Place = { query: '', group: null, index: 0 };
const RECENT_NOTE = 'recent-assets';
const RECENT_COUNT = 48;

interface BrowserState {
  tab: BrowserTab;
  /** By account and tab, so that nobody finds another's search. */
  places: Record<string, Place>;
  shapeColour: string | null;
  imagesFillPage: boolean;
}

/** Where the Asset Browser was left. */
export const useAssetBrowser = create<BrowserState>(() => ({
  tab: 'stickers',
  places: {},
  shapeColour: null,
  imagesFillPage: false,
}));

/** The Sticker tool goes back to the last tab of pictures that it was left on; any other tab is opened as asked. */
export function openingTab(asked: BrowserTab): BrowserTab {
  const { tab } = useAssetBrowser.getState();
  return asked === 'stickers' && tab !== 'shapes' ? tab : asked;
}

const placeKey = (tab: BrowserTab) => `${accountId()} ${tab}`;

export const placeIn = (tab: BrowserTab): Place => useAssetBrowser.getState().places[placeKey(tab)] ?? START;

export function rememberPlace(tab: BrowserTab, place: Partial<Place>): void {
  useAssetBrowser.setState(({ places }) => ({
    places: { ...places, [placeKey(tab)]: { ...placeIn(tab), ...place } },
  }));
}

export const useRecentAssetIds = (): string[] | undefined => useNote<string[]>(RECENT_NOTE);

export function noteAssetUse(assetIds: readonly string[]): void {
  const recent = new Set([...assetIds, ...(readNote<string[]>(RECENT_NOTE) ?? [])]);
  writeNote(RECENT_NOTE, [...recent].slice(0, RECENT_COUNT));
}
