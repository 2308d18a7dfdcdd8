import { BackendFailure, fetchTemplate, fetchTemplatePhoto } from '@junk-journal/backend-client';
import { pictureOf } from '@junk-journal/canvas';
import { builtInTemplate } from '@junk-journal/catalogue';
import { liveRecords, type Tables } from '@junk-journal/device-store';
import type { TemplateContent } from '@junk-journal/records';
import { photoKeysOf, preferencesId, type Dating } from '@junk-journal/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { paintUntilComplete } from '@/lib/arrivals';
import { locale, weekStart } from '@/lib/locale';
import { keepPicture } from '@/lib/pictures-shelf';
import { accountId, deviceStore, fileShelf, useJournals } from './account';
import { backend, usePremium } from './session';
import { rememberPublished, type TemplateEntry } from './templates';

export const datingFor = (date: string): Dating => ({ date, locale, weekStart });

const shelfName = (id: string) => `template-${id}`;

/** The content is shelved last, so that a template that is there is there with all its pictures. */
async function download(id: string): Promise<TemplateContent> {
  const shelf = fileShelf();
  const template = await fetchTemplate(backend.request, id);
  rememberPublished(template);
  const { content } = template;
  if (!content) throw new BackendFailure('refused', 'premium', 'That template comes with Premium');
  for (const key of photoKeysOf(content)) {
    if (await shelf.has(key)) continue;
    await shelf.write(key, new Uint8Array(await fetchTemplatePhoto(backend.request, id, key)));
  }
  const pictures = content.pages.flatMap(({ elements }) =>
    elements.flatMap((element) => pictureOf(element) ?? []),
  );
  const arrived = await Promise.all(pictures.map(keepPicture));
  if (arrived.includes(false)) throw new BackendFailure('offline');
  await shelf.write(shelfName(id), new TextEncoder().encode(JSON.stringify(content)));
  return content;
}

/** Any template's content. A published one never changes, so it is fetched once and then works offline. */
export async function readTemplate(id: string): Promise<TemplateContent> {
  const builtIn = builtInTemplate(id);
  if (builtIn) return builtIn.content;
  const own = deviceStore().snapshot.tables.ownTemplate.get(id);
  if (own)
    return { pages: [{ background: own.background, elements: [...(await deviceStore().readElements(id))] }] };
  const shelved = await fileShelf().read(shelfName(id));
  return shelved ? (JSON.parse(new TextDecoder().decode(shelved)) as TemplateContent) : download(id);
}

export function useTemplateContent({ id, own }: TemplateEntry, enabled: boolean) {
  return useQuery({
    queryKey: ['template-content', id, own?.fingerprint, own?.background],
    queryFn: () => readTemplate(id),
    initialData: () => builtInTemplate(id)?.content,
    staleTime: Infinity,
    structuralSharing: false,
    enabled,
  });
}

/** The published templates that are saved or start a day. */
function wantedOffline({ favourite, preferences, ownTemplate }: Tables): string[] {
  const saved = liveRecords(favourite).flatMap(({ targetType, targetId }) =>
    targetType === 'template' ? targetId : [],
  );
  const daily = preferences.get(preferencesId(accountId()))?.dailyTemplateIds ?? [];
  return [...saved, ...daily]
    .filter((id) => id !== null)
    .filter((id) => !builtInTemplate(id) && !ownTemplate.has(id));
}

/** Keeps them on this device, whichever device chose them. */
export function useKeptTemplates(): void {
  const favourites = useJournals(({ tables }) => tables.favourite);
  const preferences = useJournals(({ tables }) => tables.preferences);
  const premium = usePremium();
  useEffect(() => {
    const outdated = new AbortController();
    void paintUntilComplete(async () => {
      for (const id of wantedOffline(deviceStore().snapshot.tables)) {
        if (outdated.signal.aborted || (await fileShelf().has(shelfName(id)))) continue;
        await download(id).catch((error: unknown) => {
          if (!(error instanceof BackendFailure && error.kind === 'refused')) throw error;
        });
      }
      return [];
    }, outdated.signal);
    return () => outdated.abort();
  }, [favourites, preferences, premium]);
}
