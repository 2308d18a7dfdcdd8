import {
  boxContains,
  boxCorners,
  growBox,
  isErasable,
  overlapOfBoxes,
  PAGE_BOX,
  paintedBounds,
  planRuns,
  sameItems,
  snapToPixels,
  tidyRuns,
  type Box,
  type Run,
} from '@junk-journal/canvas';
import type { Background, PageElement } from '@junk-journal/records';
import { createStore } from 'zustand';
import { paintUntilComplete } from '@/lib/arrivals';
import { flatten, type Flattened } from '@/lib/flatten';

/** The part of the page that is painted sharp. */
export interface SharpPart {
  region: Box;
  /** Points, and pixels, for each page unit. */
  viewScale: number;
  pixelScale: number;
}

export interface Wanted {
  elements: readonly PageElement[];
  background: Background;
  sharp: SharpPart;
  /** Pixels for each page unit when the whole page is in view. */
  restingPixelScale: number;
  liftedIds: readonly string[];
  isHeld: boolean;
  isErasing: boolean;
  /** The text that is left out because it is being typed. */
  typedId: string | null;
  /** How many pen-downs and rubbings it takes in. */
  traceCount: number;
}

export interface Layer extends Run {
  key: number;
  flat: Flattened;
  pixelScale: number;
  background?: Background;
}

export interface Scene extends Pick<Wanted, 'sharp' | 'typedId' | 'traceCount'> {
  layers: readonly Layer[];
  /** The page without its ink, which the eraser uncovers. */
  inkless?: Layer;
  /** The whole of a zoomed page, coarsely, for what a pan brings into view. */
  backdrop?: Layer;
}

/** A picture outlives its scene by this long, since a phone draws on another thread. */
const DISPOSAL_DELAY_MS = 300;

const layersOf = (scene: Scene | null) =>
  [...(scene?.layers ?? []), scene?.inkless, scene?.backdrop].filter((layer) => layer !== undefined);

const holds = (outer: Box, inner: Box) =>
  boxCorners(inner).every((corner) => boxContains(growBox(outer, 0.001), corner));

/** A lifted run can be carried into view, so more of it is painted than shows. */
function regionFor({ elements, lifted }: Run, { region, viewScale }: SharpPart): Box {
  const within = lifted ? growBox(region, Math.min(region.width, region.height) * 0.6) : region;
  const painted = overlapOfBoxes(paintedBounds(elements), within) ?? { ...region, width: 1, height: 1 };
  // A browser lays a canvas out on whole points, and would stretch one that fell between them.
  return snapToPixels(painted, viewScale);
}

/** Keeps a page flattened in layers, paints only those that have changed, and swaps them all at once. */
export class ScenePainter {
  readonly shown = createStore<Scene | null>(() => null);
  private wanted: Wanted | undefined;
  private made: Layer[] = [];
  private job = new AbortController();
  private state: 'waiting' | 'painting' | 'tidying' = 'waiting';
  private wantsTidying = false;
  private readonly outdated = new WeakSet<Flattened>();
  private lastKey = 0;

  /** A painting under way is finished first, so that a slider's previews cannot starve each other. */
  paint(wanted: Wanted): void {
    this.wanted = wanted;
    if (this.state !== 'painting') this.start('painting');
  }

  /** For idle moments: joins small layers, and paints the backdrop and the pictures that arrive late. */
  tidy(): void {
    this.wantsTidying = true;
    if (this.state !== 'painting') this.start('tidying');
  }

  /** Stops all work that nobody is waiting for. */
  hush(): void {
    this.wantsTidying = false;
    if (this.state !== 'tidying') return;
    this.job.abort();
    this.state = 'waiting';
  }

  close(): void {
    this.hush();
    this.job.abort();
    this.state = 'waiting';
    this.publish(null);
  }

  private start(state: 'painting' | 'tidying'): void {
    this.job.abort();
    const { signal } = (this.job = new AbortController());
    this.state = state;
    let isRetry = false;
    void paintUntilComplete(async () => {
      // Something missing has arrived, so what was painted without it is of no more use.
      for (const { flat } of this.made) if (isRetry && flat.errands.length > 0) this.outdated.add(flat);
      for (let done; this.wanted && done !== this.wanted && !signal.aborted;) {
        done = this.wanted;
        const scene = await this.build(done, state === 'tidying', signal);
        if (!signal.aborted) this.publish(scene);
      }
      isRetry = true;
      if (state === 'tidying') return layersOf(this.shown.getState()).flatMap(({ flat }) => flat.errands);
      if (signal.aborted) return [];
      this.state = 'waiting';
      if (this.wantsTidying) this.tidy();
      return [];
    }, signal);
  }

  private async build(wanted: Wanted, isTidying: boolean, signal: AbortSignal): Promise<Scene> {
    const { elements, background, sharp, typedId, traceCount } = wanted;
    const before = this.shown.getState();
    // The first scene gives way often, so that the stored picture that stands in for it gets on screen.
    const urgent = !isTidying && before !== null;
    const layerOf = async (run: Run, region: Box, pixelScale: number, paper?: Background): Promise<Layer> => {
      const kept = this.made.find(
        (layer) =>
          layer.pixelScale === pixelScale &&
          layer.background === paper &&
          sameItems(layer.elements, run.elements) &&
          holds(layer.flat.region, region) &&
          !this.outdated.has(layer.flat),
      );
      if (kept) return kept.lifted === run.lifted ? kept : { ...kept, lifted: run.lifted };
      const request = { elements: run.elements, region, pixelScale, background: paper };
      const flat = await flatten({ ...request, guides: true, urgent, signal });
      if (signal.aborted) {
        flat.dispose();
        throw new Error('The scene is no longer wanted');
      }
      const layer = { ...run, key: ++this.lastKey, flat, pixelScale, background: paper };
      this.made.push(layer);
      return layer;
    };

    const planned = planRuns(before?.layers ?? [], elements, wanted.liftedIds, wanted.isHeld);
    const layers: Layer[] = [];
    for (const run of isTidying ? tidyRuns(planned) : planned) {
      layers.push(await layerOf(run, regionFor(run, sharp), sharp.pixelScale));
    }
    const scene: Scene = { layers, sharp, typedId, traceCount };
    if (wanted.isErasing) {
      const run = { elements: elements.filter((element) => !isErasable(element)), lifted: false };
      scene.inkless = await layerOf(run, sharp.region, sharp.pixelScale, background);
    }
    if (sharp.region === PAGE_BOX) return scene;
    const whole = { elements, lifted: false };
    scene.backdrop = isTidying
      ? await layerOf(whole, PAGE_BOX, wanted.restingPixelScale, background)
      : before?.backdrop;
    return scene;
  }

  private publish(scene: Scene | null): void {
    const before = this.shown.getState();
    const layers = layersOf(scene);
    const unused = this.made.filter(({ flat }) => !layers.some((layer) => layer.flat === flat));
    this.made = layers;
    if (unused.length > 0) setTimeout(() => unused.forEach(({ flat }) => flat.dispose()), DISPOSAL_DELAY_MS);
    const isSame =
      sameItems(layers, layersOf(before)) &&
      (['sharp', 'typedId', 'traceCount'] as const).every((key) => scene?.[key] === before?.[key]);
    if (!isSame) this.shown.setState(scene, true);
  }
}
