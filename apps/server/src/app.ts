import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type FastifyPluginAsyncZod,
} from 'fastify-type-provider-zod';
import type { Database, Db } from './db/database';
import { guardRoutes } from './lib/access';
import { ADMIN_POLICY, appPolicy, DATA_POLICY } from './lib/content-policy';
import { MAX_PICTURE_BYTES } from './lib/pictures';
import { HttpProblem, notFound, replyWithProblem } from './lib/problems';
import { serveSite } from './lib/sites';
import { RESOURCES } from './routes';
import { attemptStoreOn } from './services/attempts';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    db: Db;
    settings: Settings;
  }
}

const SLOWEST_REQUEST_MS = 5 * 60_000;

/** Adds hooks and routes inside /api, ahead of the resources. Only the stand-in has one. */
export type ApiExtension = (api: Parameters<FastifyPluginAsyncZod>[0]) => void;

async function serveApi(api: FastifyInstance, { extension }: { extension?: ApiExtension }): Promise<void> {
  await api.register(swagger, {
    openapi: {
      info: { title: 'Digital Junk Journal', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await api.register(compress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await api.register(multipart, { limits: { fileSize: MAX_PICTURE_BYTES, files: 1, fields: 20 } });
  await api.register(rateLimit, {
    global: false,
    store: attemptStoreOn(api.db),
    errorResponseBuilder: (_request, { after }) =>
      new HttpProblem(429, 'too-many-attempts', `Too many attempts. Try again in ${after}`),
  });
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  guardRoutes(api);
  extension?.(api);
  for (const resource of RESOURCES) await api.register(resource);
  api.all('/*', { config: { access: 'public' }, schema: { hide: true } }, () => {
    throw notFound('address');
  });
}

/** The whole server, not yet listening. Closing it closes the database. */
export async function buildApp(
  settings: Settings,
  database: Database,
  extension?: ApiExtension,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: settings.logLevel,
      // The route and not the address, which can hold a search or a picture's key.
      serializers: {
        req: ({ method, routeOptions, ip }) => ({ method, url: routeOptions.url, remoteAddress: ip }),
      },
    },
    requestTimeout: SLOWEST_REQUEST_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: replyWithProblem,
    // Fastify's own limit would fail a start on a busy machine.
    pluginTimeout: 0,
  });
  app.decorate('db', database.db).decorate('settings', settings);
  app.addHook('onClose', () => database.close());
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithProblem);

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: DATA_POLICY },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // TLS ends at the proxy, which sets this.
    strictTransportSecurity: false,
  });
  if (settings.corsOrigins.length > 0) {
    await app.register(cors, { origin: settings.corsOrigins, methods: 'GET,POST,PUT,PATCH,DELETE' });
  }
  await app.register(serveApi, { prefix: '/api', extension });
  await app.register(serveSite, { prefix: '/admin', root: settings.adminDir, policy: ADMIN_POLICY });
  await app.register(serveSite, { root: settings.webDir, policy: appPolicy(settings.reportOrigins) });
  return app;
}
