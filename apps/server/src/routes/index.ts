import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { assetResource } from './assets';
import { authResource } from './auth';
import { mediaResource } from './media';
import { serviceResource } from './service';
import { syncResource } from './sync';

/** Each is served under /api, behind the access check. */
export const RESOURCES: FastifyPluginAsyncZod[] = [
  // One a line.
  assetResource,
  authResource,
  mediaResource,
  serviceResource,
  syncResource,
];
