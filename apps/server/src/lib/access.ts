import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { UserRow } from '../db/schema';
import { userOfToken } from '../services/sessions';
import { HttpProblem, signedOut } from './problems';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Without it, any signed-in user. */
    access?: 'public' | 'curator';
  }
  interface FastifyRequest {
    /** The caller, on a public route too if a valid token came along. */
    viewer: UserRow | null;
    /** The signed-in caller. */
    readonly user: UserRow;
  }
}

export const bearerToken = (request: FastifyRequest): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** The one access check. It runs before a body is read, and a route is closed unless it says otherwise. */
export function guardRoutes(api: FastifyInstance): void {
  api.decorateRequest('viewer', null);
  api.decorateRequest('user', {
    getter(this: FastifyRequest) {
      if (!this.viewer) throw signedOut();
      return this.viewer;
    },
  });

  api.addHook('onRoute', (route) => {
    if (route.config?.access !== 'public') route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });

  api.addHook('onRequest', async (request) => {
    const token = bearerToken(request);
    request.viewer = token ? await userOfToken(api.db, token) : null;
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const { isCurator } = request.user;
    if (access === 'curator' && !isCurator)
      throw new HttpProblem(403, 'forbidden', 'Only curators can do that');
  });
}
