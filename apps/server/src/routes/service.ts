import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

export const serviceResource: FastifyPluginAsyncZod = async (api) => {
  const config = { access: 'public' } as const;
  const response = { 200: z.object({ status: z.literal('ok') }) };

  api.get(
    '/health',
    { config, schema: { summary: 'Answers once the database does', response } },
    async () => {
      await api.db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );

  api.get('/openapi.json', { config, schema: { summary: 'This document' } }, async () => api.swagger());
};
