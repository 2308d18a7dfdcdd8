import { existsSync } from 'node:fs';
import { setTimeout as rest } from 'node:timers/promises';
import { BUILT_IN_ASSETS } from '@junk-journal/catalogue/art';
import type { FastifyInstance } from 'fastify';
import { safeToLog } from '../lib/problems';
import { assetFile, drawingDone, ensureAssetFile } from '../services/asset-pictures';

const REST_MS = 60;

/** Draws the missing thumbnails one at a time, giving way to any picture that somebody is waiting for. */
async function drawThumbnails(dataDir: string, ids: readonly string[], stop: AbortSignal): Promise<void> {
  for (const id of ids) {
    if (existsSync(assetFile(dataDir, id, 'thumb'))) continue;
    await rest(REST_MS);
    await drawingDone();
    if (stop.aborted) return;
    await ensureAssetFile(dataDir, id, 'thumb');
  }
}

/** Once the server listens, gets every tile ready before it is first asked for. */
export function drawAhead(app: FastifyInstance): void {
  const stop = new AbortController();
  app.addHook('preClose', async () => stop.abort());
  app.addHook('onListen', async () => {
    const ids = BUILT_IN_ASSETS.map(({ id }) => id);
    drawThumbnails(app.settings.dataDir, ids, stop.signal).catch((error) => app.log.error(safeToLog(error)));
  });
}
