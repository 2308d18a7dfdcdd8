import type { PictureSource } from '@junk-journal/canvas';
import { liveRecords, type Tables } from '@junk-journal/device-store';
import { addNetworkStateListener } from 'expo-network';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { paintUntilComplete } from '@/lib/arrivals';
import { keepPicture, shelfNameOf } from '@/lib/pictures-shelf';
import { deviceStore, fileShelf } from './account';

const DOWNLOADS_AT_ONCE = 3;

const picturesOf = ({ favourite, scrap }: Tables): PictureSource[] => [
  ...liveRecords(favourite).flatMap(({ targetType, targetId }) =>
    targetType === 'asset' ? { assetId: targetId } : [],
  ),
  ...liveRecords(scrap).flatMap(({ pictures }) => pictures),
];

/** Fetches each picture of the library that the device lacks, and goes on trying until the signal is aborted. */
function fetchMissing(signal: AbortSignal): void {
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  void paintUntilComplete(async () => {
    const wanted = picturesOf(deviceStore().snapshot.tables);
    const kept = new Set(wanted.length > 0 ? await fileShelf().names() : []);
    return wanted
      .filter((picture) => !kept.has(shelfNameOf(picture)))
      .map((picture) => () => inTurn(() => !signal.aborted && keepPicture(picture)));
  }, signal);
}

/** Keeps the files of favourites and scraps on this device, whichever device added them. */
export function useKeptLibraryFiles(): void {
  useEffect(() => {
    let round = new AbortController();
    const restart = () => {
      round.abort();
      round = new AbortController();
      fetchMissing(round.signal);
    };
    restart();
    const unsubscribe = deviceStore().state.subscribe(({ tables }, { tables: before }) => {
      if (tables.favourite !== before.favourite || tables.scrap !== before.scrap) restart();
    });
    const network = addNetworkStateListener(({ isConnected }) => isConnected && restart());
    return () => {
      round.abort();
      unsubscribe();
      network.remove();
    };
  }, []);
}
