import {
  frameAround,
  isZoomed,
  movedView,
  NO_GUIDES,
  PAGE_BOX,
  pageBounds,
  placementOf,
  restingView,
  revealing,
  stretchOf,
  toScreen,
  visiblePart,
  type Desk,
  type PageView,
  type Point,
  type Size,
} from '@junk-journal/canvas';
import type { PageElement } from '@junk-journal/records';
import { DEFAULT_PAPER } from '@junk-journal/rules';
import { dequal } from 'dequal/lite';
import { PixelRatio } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { deviceStore } from '@/stores/account';
import { paperOf, shownElements, useEditor } from '@/stores/editor';
import { duration } from '@/theme';
import { createLive, type Live } from './live';
import { ScenePainter, type SharpPart } from './scene-painter';
import { Traces } from './traces';

const TIDY_AFTER_MS = 400;
/** The panels that float over the canvas's foot, and the style row that rides on the keyboard. */
const PANEL_HEIGHT = 130;
const STYLE_ROW_HEIGHT = 124;

/** What the canvas shows: the view of the page, its layers and the selection's frame. */
export class CanvasDisplay {
  readonly live: Live;
  readonly scene = new ScenePainter();
  readonly traces = new Traces();
  desk: Desk;
  view: PageView;
  private sharp: SharpPart | undefined;
  private keyboardHeight = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isFrozen = false;
  private deferredResize: (() => void) | undefined;

  constructor(
    readonly pageId: string,
    size: Size,
  ) {
    this.view = restingView(size);
    this.desk = { ...size, rest: this.view, lift: 0 };
    this.live = createLive(this.view);
  }

  get background() {
    const page = deviceStore().snapshot.tables.page.get(this.pageId);
    return page ? paperOf(page, useEditor.getState().previewed) : DEFAULT_PAPER;
  }

  /** The page keeps its size while a keyboard takes part of the canvas, and moves to keep the typing in view. */
  resize(size: Size, keyboardHeight: number): void {
    this.deferredResize = this.isFrozen ? () => this.resize(size, keyboardHeight) : undefined;
    if (this.isFrozen) return;
    const isTyping = useEditor.getState().draft !== null;
    const rest = isTyping && size.width === this.desk.width ? this.desk.rest : restingView(size);
    const covered = isTyping ? keyboardHeight + STYLE_ROW_HEIGHT : PANEL_HEIGHT;
    const foot = toScreen(rest, { x: 0, y: PAGE_BOX.height }).y;
    const wasZoomed = isZoomed(this.view, this.desk);
    this.keyboardHeight = keyboardHeight;
    this.desk = { ...size, rest, lift: Math.max(0, foot - size.height + covered + rest.y) };
    const origin = { x: 0, y: 0 };
    this.glideTo(wasZoomed || isTyping ? movedView(this.view, this.desk, origin, origin, 1) : rest);
    this.refresh();
  }

  /** Zooms about a point and pans, as a wheel does. The page is painted sharp again once it stops. */
  nudgeView(at: Point, shift: Point, factor: number): void {
    if (this.isFrozen) return;
    this.view = movedView(this.view, this.desk, at, { x: at.x + shift.x, y: at.y + shift.y }, factor);
    this.live.view.set(this.view);
    this.refreshAfter(duration.quick);
  }

  /** From here until `thaw`, the layers stay as they are whatever happens to the page. */
  freeze(): void {
    this.isFrozen = true;
    clearTimeout(this.timer);
    this.scene.hush();
  }

  thaw(delayMs: number): void {
    this.isFrozen = false;
    this.live.guides.set(NO_GUIDES);
    this.live.box.set(null);
    if (this.deferredResize) this.deferredResize();
    else if (delayMs > 0) this.refreshAfter(delayMs);
    else this.refresh();
  }

  /** Brings all that is shown level with the editor's store. */
  refresh(): void {
    const { pageId, draft } = useEditor.getState();
    if (this.isFrozen || pageId !== this.pageId || !deviceStore().snapshot.elements.has(pageId)) return;
    if (draft) {
      const bottom = this.desk.height - this.keyboardHeight - STYLE_ROW_HEIGHT;
      this.glideTo(revealing(this.view, this.desk, pageBounds(draft), bottom));
    }
    const elements = shownElements();
    this.show(elements, this.showSelection(elements), false);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scene.tidy(), TIDY_AFTER_MS);

    const inView = visiblePart(this.view, this.desk);
    if (!dequal(inView, useEditor.getState().inView)) useEditor.setState({ inView });
  }

  /** Paints the page with some of its elements lifted, ready to move. */
  show(elements: readonly PageElement[], lifted: readonly PageElement[], isHeld: boolean): void {
    const { editingTextId, tool } = useEditor.getState();
    const ratio = PixelRatio.get();
    const { scale } = this.view;
    const sharp = { region: visiblePart(this.view, this.desk), viewScale: scale, pixelScale: scale * ratio };
    if (!this.sharp || !dequal(sharp, this.sharp)) this.sharp = sharp;
    this.scene.paint({
      elements: elements.filter(({ id }) => id !== editingTextId),
      background: this.background,
      sharp: this.sharp,
      restingPixelScale: this.desk.rest.scale * ratio,
      liftedIds: lifted.map(({ id }) => id),
      isHeld,
      isErasing: tool === 'erase',
      typedId: editingTextId,
      traceCount: this.traces.count,
    });
    this.placeLifted(elements, lifted);
  }

  /** Frames the selection, and gives the part of it that is free to move. */
  showSelection(elements: readonly PageElement[]): PageElement[] {
    const { selectedIds, draft } = useEditor.getState();
    const selected = draft ? [draft] : elements.filter(({ id }) => selectedIds.includes(id));
    const free = selected.filter(({ locked }) => !locked);
    this.showFrame(free.length > 0 ? free : selected, free.length > 0 && !draft);
    return free;
  }

  showFrame(elements: readonly PageElement[], handles: boolean): void {
    this.live.frame.set(elements.length > 0 ? frameAround(elements) : null);
    const locked = !useEditor.getState().draft && elements.some((element) => element.locked);
    this.live.frameLook.set({ handles, locked, stretch: stretchOf(elements) });
  }

  close(): void {
    clearTimeout(this.timer);
    this.isFrozen = false;
    this.scene.close();
  }

  /** A lifted layer goes to its element's place at once, before it is painted there, unless its looks have changed. */
  private placeLifted(elements: readonly PageElement[], lifted: readonly PageElement[]): void {
    const anchors = this.scene.shown
      .getState()
      ?.layers.flatMap((layer) => (layer.lifted && layer.elements[0]) || []);
    const placed = elements.filter((element) => {
      const painted = anchors?.find(({ id }) => id === element.id);
      return painted ? painted.payload === element.payload : lifted.includes(element);
    });
    this.live.placements.set(Object.fromEntries(placed.map((element) => [element.id, placementOf(element)])));
  }

  private refreshAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.scene.hush();
    this.timer = setTimeout(() => this.refresh(), delayMs);
  }

  private glideTo(view: PageView): void {
    if (dequal(view, this.view)) return;
    const isSameSize = view.scale === this.view.scale;
    this.view = view;
    this.live.view.set(isSameSize ? withTiming({ ...view }, { duration: duration.quick }) : view);
  }
}
