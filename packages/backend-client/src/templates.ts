import {
  importedSchema,
  templateListingSchema,
  templateSchema,
  templateSourcesSchema,
  type Publication,
  type TemplateImport,
  type TemplateQuery,
  type TemplateRevision,
} from '@junk-journal/records';
import { z } from 'zod';
import type { Requester } from './request';

/** Public and cached for ever, so an image view can load it as it is. `baseUrl` ends in `/api`. */
export const templatePreviewUrl = (baseUrl: string, previewKey: string): string =>
  `${baseUrl}/template-previews/${previewKey}`;

/** Without their content. */
export const listTemplates = (request: Requester, query: Partial<TemplateQuery>) =>
  request({
    method: 'GET',
    path: '/templates',
    query: { ...query, brief: true },
    reply: templateListingSchema,
  });

export const fetchTemplate = (request: Requester, id: string, { brief = false } = {}) =>
  request({ method: 'GET', path: `/templates/${id}`, query: { brief }, reply: templateSchema });

export const fetchTemplatePhoto = (request: Requester, id: string, key: string) =>
  request({
    method: 'GET',
    path: `/templates/${id}/photos/${key}`,
    binary: true,
    reply: z.custom<ArrayBuffer>(),
  });

export const setLike = (request: Requester, id: string, liked: boolean) =>
  request({ method: liked ? 'PUT' : 'DELETE', path: `/templates/${id}/like`, reply: templateSchema });

export const importTemplate = (request: Requester, id: string, body: TemplateImport) =>
  request({ method: 'POST', path: `/templates/${id}/import`, body, reply: importedSchema });

export const listRetiredTemplates = (request: Requester, query: Partial<TemplateQuery>) =>
  request({
    method: 'GET',
    path: '/curator/templates',
    query: { ...query, brief: true },
    reply: templateListingSchema,
  });

export const listTemplateSources = (request: Requester) =>
  request({ method: 'GET', path: '/curator/template-sources', reply: templateSourcesSchema });

export const publishTemplate = (request: Requester, body: Publication) =>
  request({ method: 'POST', path: '/curator/templates', body, reply: templateSchema });

export const reviseTemplate = (request: Requester, id: string, body: TemplateRevision) =>
  request({ method: 'PATCH', path: `/curator/templates/${id}`, body, reply: templateSchema });
