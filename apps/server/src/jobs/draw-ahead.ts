import { existsSync } from 'node:fs';
import { setTimeout as rest } from 'node:timers/promises';
import { BUILT_IN_ASSETS } from '@junk-journal/catalogue/art';
import type { FastifyInstance } from 'fastify';
import { safeToLog } from '../lib/problems';
import { assetFile, drawingDone, ensureAssetFile } from '../services/asset-pictures';
import { wakeArtist } from '../threads';

const REST_MS = 60;

/** Every tile, then the Images at full size, which take seconds each. A sticker is quick enough to wait for. */
const PICTURES_AHEAD = [
  ...BUILT_IN_ASSETS.map(({ id }) => ({ id, size: 'thumb' as const })),
  ...BUILT_IN_ASSETS.filter(({ type }) => type === 'image').map(({ id }) => ({ id, size: 'full' as const })),
];

/** Draws the missing pictures one at a time, giving way to any picture that somebody is waiting for. */
async function drawMissing(dataDir: string, stop: AbortSignal): Promise<void> {
  await wakeArtist();
  for (const { id, size } of PICTURES_AHEAD) {
    if (existsSync(assetFile(dataDir, id, size))) continue;
    await rest(REST_MS);
    await drawingDone();
    if (stop.aborted) return;
    await ensureAssetFile(dataDir, id, size);
  }
}

/** Once the server listens, gets the catalogue's pictures ready before they are first asked for. */
export function drawAhead(app: FastifyInstance): void {
  const stop = new AbortController();
  app.addHook('preClose', async () => stop.abort());
  app.addHook('onListen', async () => {
    drawMissing(app.settings.dataDir, stop.signal).catch((error) => app.log.error(safeToLog(error)));
  });
}
