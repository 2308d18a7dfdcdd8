import {
  assetListingSchema,
  wholeCatalogueSchema,
  type AssetQuery,
  type AssetSize,
} from '@junk-journal/records';
import type { Requester } from './request';

/** Public and cached for ever, so an image view can load it as it is. `baseUrl` ends in `/api`. */
export const assetFileUrl = (baseUrl: string, assetId: string, size: AssetSize = 'full'): string =>
  `${baseUrl}/assets/${assetId}/file${size === 'thumb' ? '?size=thumb' : ''}`;

export const listAssets = (request: Requester, query: Partial<AssetQuery> = {}) =>
  request({ method: 'GET', path: '/assets', query, reply: assetListingSchema, anonymous: true });

/** The whole catalogue, to keep for offline search. `items` is null while `known` is still its version. */
export const fetchCatalogue = (request: Requester, known?: string) =>
  request({
    method: 'GET',
    path: '/assets/all',
    query: { known },
    reply: wholeCatalogueSchema,
    anonymous: true,
  });
