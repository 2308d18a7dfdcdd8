import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { assetResource } from './assets';
import { authResource } from './auth';
import { accountResource } from './account';
import { communityResource } from './community';
import { curatedAssetResource } from './curated-assets';
import { subscriptionResource } from './subscription';
import { mediaResource } from './media';
import { serviceResource } from './service';
import { syncResource } from './sync';
import { templateResource } from './templates';
import { curatedTemplateResource } from './curated-templates';

/** Each is served under /api, behind the access check. */
export const RESOURCES: FastifyPluginAsyncZod[] = [
  // One a line.
  assetResource,
  authResource,
  accountResource,
  communityResource,
  curatedAssetResource,
  subscriptionResource,
  mediaResource,
  serviceResource,
  syncResource,
  templateResource,
  curatedTemplateResource,
];
