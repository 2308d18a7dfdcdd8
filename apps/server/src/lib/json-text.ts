import type { FastifyReply } from 'fastify';

/** Sends JSON that is already text, past the route's serialiser. */
export const sendJsonText = (reply: FastifyReply, text: string) => reply.type('application/json').send(text);
