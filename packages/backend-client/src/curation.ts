import {
  assetListingSchema,
  assetSchema,
  featureRequestSchema,
  type AssetQuery,
  type AssetRevision,
  type RequestStatus,
} from '@junk-journal/records';
import { formWithFile, type UploadFile } from './backend';
import type { Requester } from './request';

export const listUnpublishedAssets = (request: Requester, query: Partial<AssetQuery>) =>
  request({ method: 'GET', path: '/curator/assets', query, reply: assetListingSchema });

/** The asset starts unpublished. */
export const uploadAsset = (
  request: Requester,
  file: UploadFile,
  query: { name: string; category: string },
) =>
  request({ method: 'POST', path: '/curator/assets', query, body: formWithFile(file), reply: assetSchema });

export const reviseAsset = (request: Requester, id: string, body: AssetRevision) =>
  request({ method: 'PATCH', path: `/curator/assets/${id}`, body, reply: assetSchema });

export const setRequestStatus = (request: Requester, id: string, status: RequestStatus) =>
  request({
    method: 'PATCH',
    path: `/curator/requests/${id}`,
    body: { status },
    reply: featureRequestSchema,
  });
