import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { safeToLog } from './problems';

/** Listens until a signal, then finishes the requests under way. A failed start ends with its cause. */
export async function serve(name: string, build: () => Promise<FastifyInstance>): Promise<void> {
  try {
    const app = await build();
    let isClosing = false;
    // A connection that is busy at the signal would otherwise be kept alive, and hold up the exit.
    app.server.on('request', (_request, response) =>
      response.once('finish', () => isClosing && app.server.closeIdleConnections()),
    );
    closeWithGrace({ delay: 20_000 }, async ({ err }) => {
      isClosing = true;
      if (err) app.log.error(safeToLog(err));
      await app.close();
    });
    const { host, port } = app.settings;
    const address = await app.listen({ host, port });
    console.log(`${name} is ready at ${address}`);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const advice = code === 'EADDRINUSE' ? '. Set PORT to a free port.' : '';
    console.error(`${name} could not start. ${message || code}${advice}`);
    process.exit(1);
  }
}
