import {
  countStickers,
  cutOut,
  DEFAULT_TOLERANCE,
  suggestedTolerance,
  withScrapEdge,
  type Box,
  type Cut,
  type Point,
  type ScrapEdge,
} from '@junk-journal/canvas';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { readPatch, WHOLE } from '@/lib/patches';
import { seedOf, type Recipe } from './make-scraps';

interface Choices {
  crop: Box;
  edge: ScrapEdge;
  /** Until the user chooses these two, the picture suggests them. */
  method?: Cut['by'];
  tolerance?: number;
  outline?: readonly Point[];
}

/** Few enough pixels to cut again at each move of the slider, without a JIT. */
const PREVIEW_EDGE = 320;
const UNCUT: Cut = { by: 'nothing' };

/** The choices made for one picture, and a small preview of what they make of it. */
export function useCutting(imageKey: string) {
  const [{ crop, edge, outline, ...chosen }, setChoices] = useState<Choices>({ crop: WHOLE, edge: 'plain' });
  const { data: picture, error } = useQuery({
    queryKey: ['cutting', imageKey, crop],
    queryFn: () => readPatch({ imageKey }, crop, PREVIEW_EDGE),
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const suggested = useMemo(() => (picture ? suggestedTolerance(picture) : null), [picture]);
  const method = chosen.method ?? (suggested === null ? 'nothing' : 'lifting');
  const tolerance = chosen.tolerance ?? suggested ?? DEFAULT_TOLERANCE;

  const cut = useMemo((): Cut => {
    if (method === 'lifting') return { by: method, tolerance };
    return method === 'tracing' && outline ? { by: method, outline } : UNCUT;
  }, [method, tolerance, outline]);
  const recipe: Recipe = { crop, cut, edge };

  // The slider's thumb does not wait for the pixels.
  const shownCut = useDeferredValue(cut);
  const bare = useMemo(() => picture && cutOut(picture, shownCut), [picture, shownCut]);
  const result = useMemo(() => bare && withScrapEdge(bare, edge, seedOf(imageKey)), [bare, edge, imageKey]);
  // Counting takes longer than lifting, so it does not follow the slider.
  const stickerCount = useMemo(() => {
    const sheet =
      picture &&
      method !== 'tracing' &&
      cutOut(
        picture,
        method === 'lifting' ? { by: method, tolerance: suggested ?? DEFAULT_TOLERANCE } : UNCUT,
      );
    return sheet ? countStickers(sheet) : 0;
  }, [picture, method, suggested]);

  const revise = (choices: Partial<Choices>) => setChoices((last) => ({ ...last, ...choices }));
  return { picture, error, recipe, method, tolerance, result, stickerCount, revise };
}
