import { fetchCatalogue } from '@junk-journal/backend-client';
import { createAssetSearch, STARTER_ASSETS, type AssetSearch } from '@junk-journal/catalogue';
import type { Asset } from '@junk-journal/records';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import { reportError } from '@/lib/crash-reports';
import { keepCatalogue, readKeptCatalogue } from '@/lib/kept-catalogue';
import { queryClient } from '@/lib/query-client';
import { backend } from './session';

export interface Catalogue {
  byId: ReadonlyMap<string, Asset>;
  /** An empty query gives every asset, in browsing order. */
  search: AssetSearch<Asset>;
}

const indexed = (items: readonly Asset[]): Catalogue => ({
  byId: new Map(items.map((asset) => [asset.id, asset])),
  search: createAssetSearch(items),
});

export const STARTER_CATALOGUE = indexed(STARTER_ASSETS);
const RECHECK_AFTER_MS = 10 * 60_000;

const keptQuery = queryOptions({
  queryKey: ['catalogue', 'kept'],
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
  async queryFn() {
    const kept = await readKeptCatalogue().catch(reportError);
    return kept ? { version: kept.version, catalogue: indexed(kept.items) } : null;
  },
});

const versionQuery = queryOptions({
  queryKey: ['catalogue', 'version'],
  staleTime: RECHECK_AFTER_MS,
  async queryFn() {
    const kept = await queryClient.ensureQueryData(keptQuery);
    const { version, items } = await fetchCatalogue(backend.request, kept?.version);
    if (items) {
      queryClient.setQueryData(keptQuery.queryKey, { version, catalogue: indexed(items) });
      await keepCatalogue({ version, items }).catch(reportError);
    }
    return version;
  },
});

/** Asks the server again, as when a picture did not load, and says whether it answered. */
export const recheckCatalogue = (): Promise<boolean> =>
  queryClient.fetchQuery({ ...versionQuery, staleTime: 0 }).then(
    () => true,
    () => false,
  );

/** The catalogue that this device has, which is brought up to date meanwhile. At first it is the starter set. */
export function useCatalogue(isNeeded = true): { catalogue: Catalogue; isRead: boolean; isServed: boolean } {
  const isConnected = useNetworkState().isConnected !== false;
  const kept = useQuery({ ...keptQuery, enabled: isNeeded });
  const { errorUpdatedAt, dataUpdatedAt } = useQuery({ ...versionQuery, enabled: isNeeded && isConnected });
  return {
    catalogue: kept.data?.catalogue ?? STARTER_CATALOGUE,
    isRead: !kept.isPending,
    isServed: isConnected && errorUpdatedAt <= dataUpdatedAt,
  };
}
