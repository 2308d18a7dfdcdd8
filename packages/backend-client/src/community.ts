import {
  featureRequestSchema,
  requestListingSchema,
  type RequestForm,
  type RequestQuery,
} from '@junk-journal/records';
import type { Requester } from './request';

export const listRequests = (request: Requester, query: Partial<RequestQuery>) =>
  request({ method: 'GET', path: '/requests', query, reply: requestListingSchema });

export const postRequest = (request: Requester, body: RequestForm) =>
  request({ method: 'POST', path: '/requests', body, reply: featureRequestSchema });

export const setVote = (request: Requester, id: string, voted: boolean) =>
  request({ method: voted ? 'PUT' : 'DELETE', path: `/requests/${id}/vote`, reply: featureRequestSchema });
