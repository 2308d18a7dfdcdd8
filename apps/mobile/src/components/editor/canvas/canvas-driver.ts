import {
  contactsAfter,
  eraseEdits,
  hasNewGuide,
  IDLE,
  inkEdits,
  inkToJoin,
  NO_GUIDES,
  resizedText,
  selectTool,
  traceTool,
  withEdits,
  withPenGuessed,
  type BoxedElement,
  type Contact,
  type Gesture,
  type InkStyle,
  type Landing,
  type Outcome,
  type Painter,
  type Stage,
  type TouchReport,
} from '@junk-journal/canvas';
import type { StrokePoint } from '@junk-journal/records';
import { holdPreviews } from '@/components/page-view';
import { haptics } from '@/lib/haptics';
import { newId } from '@/lib/ids';
import { pictureAlphaAt } from '@/lib/pictures';
import { deviceStore } from '@/stores/account';
import {
  inkOf,
  elementById,
  finishText,
  hasRoomFor,
  pageElements,
  perform,
  useEditor,
  type EditorState,
} from '@/stores/editor';
import type { CanvasDisplay } from './canvas-display';
import { place, selectWithin, stretching, tap } from './outcomes';

/** Ink is flattened only in a pause of the writing, or once this many pen-downs are waiting. */
const WRITING_PAUSE_MS = 450;
const MOST_WAITING_TRACES = 40;
const PEN_PREFERRED_MS = 15_000;
const SHORTEST_TICK_GAP_MS = 90;

/** What is fixed at a gesture's first touch. */
interface Session extends Pick<EditorState, 'tool' | 'eraserSize'> {
  stage: Stage;
  ink: InkStyle;
  extendsSelection: boolean;
  releasePreviews(): void;
}

/** Feeds touches to the tool in hand, shows the gesture as it goes, and saves what it comes to. */
export class CanvasDriver {
  private painter: Painter | undefined;
  private contacts: readonly Contact[] = [];
  private gesture: Gesture = IDLE;
  private session: Session | undefined;
  private lastInkId: string | undefined;
  private landing: Landing | undefined;
  private lastPenAt = -Infinity;
  private lastTickAt = -Infinity;

  constructor(private readonly display: CanvasDisplay) {}

  get isBusy(): boolean {
    return this.session !== undefined;
  }

  /** Follows the stores until the returned function is called. */
  open(): () => void {
    const { display } = this;
    const stops = [
      useEditor.subscribe((editor) => {
        if (editor.tool === 'select') this.lastInkId = undefined;
        display.refresh();
      }),
      deviceStore().state.subscribe((now, before) => {
        const { pageId } = useEditor.getState();
        const paperIn = ({ tables }: typeof now) => tables.page.get(pageId)?.background;
        if (now.elements.get(pageId) !== before.elements.get(pageId) || paperIn(now) !== paperIn(before)) {
          display.refresh();
        }
      }),
    ];
    display.refresh();
    return () => {
      for (const stop of stops) stop();
      this.letGo();
      display.close();
    };
  }

  paintWith(painter: Painter | undefined): void {
    this.painter = painter;
  }

  take(report: TouchReport, extendsSelection = false): void {
    // A lift can come at a place of its own.
    if (report.phase === 'up') this.take({ ...report, phase: 'move' });
    const before = this.contacts;
    this.contacts = contactsAfter(before, this.named(report));
    if (this.contacts[0]?.kind === 'pen') this.lastPenAt = performance.now();
    // What a contact had begun is void once it proves to be a palm, or the system takes it away.
    const isVoid =
      report.phase !== 'up' && before.some(({ id }) => !this.contacts.some((kept) => kept.id === id));
    if (isVoid) this.end();
    if (!this.session && (report.phase !== 'down' || this.contacts.length === 0)) return;

    const session = (this.session ??= this.begin(extendsSelection));
    const previous = this.gesture;
    const { gesture, outcome } = (session.tool === 'select' ? selectTool : traceTool)(
      previous,
      this.contacts,
      session.stage,
    );
    this.gesture = gesture;
    if (outcome && useEditor.getState().pageId === this.display.pageId) this.save(outcome, session);
    if (gesture.phase === 'idle') return this.end();
    if (gesture !== previous) this.preview(previous, gesture, session);
    const grip = 'grip' in gesture ? gesture.grip : null;
    const hadGrip = 'grip' in previous ? previous.grip : null;
    if (grip !== hadGrip || report.phase !== 'move') this.display.live.grip.set(grip);
  }

  /** Saves the gesture in hand as if the fingers had lifted, for when the app or the page leaves the screen. */
  letGo(): void {
    if (this.gesture.phase === 'pressing') this.take({ phase: 'cancel', changed: [] });
    else this.take({ phase: 'up', changed: this.contacts });
  }

  private named(report: TouchReport): TouchReport {
    const [[first], atMs] = [report.changed, performance.now()];
    if (first && report.phase === 'down' && !report.kindIsGuessed) this.landing = { ...first, atMs };
    const writesWithPen = this.lastPenAt > -Infinity && useEditor.getState().tool !== 'select';
    return writesWithPen ? withPenGuessed(report, this.contacts, this.landing, atMs) : report;
  }

  private begin(extendsSelection: boolean): Session {
    const { display } = this;
    display.freeze();
    const { tool, eraserSize, selectedIds, editingTextId } = useEditor.getState();
    const ink = inkOf(useEditor.getState());
    const elements = pageElements();
    const seed =
      inkToJoin(elements, this.lastInkId, ink)?.payload.seed ?? Math.floor(Math.random() * 2 ** 31);
    const stage: Stage = {
      elements,
      selectedIds: editingTextId ? [] : selectedIds,
      background: display.background,
      view: display.view,
      desk: display.desk,
      solidity: {
        pictureAlphaAt,
        shapeContains: (shape, point) => this.painter?.shapeContains(shape, point) ?? true,
      },
      prefersPen: performance.now() - this.lastPenAt < PEN_PREFERRED_MS,
    };
    return {
      tool,
      eraserSize,
      stage,
      ink: { ...ink, seed },
      extendsSelection,
      releasePreviews: holdPreviews(),
    };
  }

  private end(): void {
    const { display, session } = this;
    if (!session) return;
    this.session = undefined;
    this.gesture = IDLE;
    session.releasePreviews();
    display.live.grip.set(null);
    display.live.view.set(display.view);
    display.traces.end(false, display.view);
    const { waitingCount } = display.traces;
    const isWriting = session.tool === 'draw' && display.view === session.stage.view;
    display.thaw(isWriting && waitingCount > 0 && waitingCount < MOST_WAITING_TRACES ? WRITING_PAUSE_MS : 0);
  }

  private preview(previous: Gesture, gesture: Gesture, { stage, tool, ink, eraserSize }: Session): void {
    const { display } = this;
    const isNew = gesture.phase !== previous.phase;
    switch (gesture.phase) {
      case 'pressing':
        // Painting starts on the press, so that it is done by the time the finger moves.
        if (gesture.held.length === 0 || useEditor.getState().draft) return;
        display.show(stage.elements, gesture.held, true);
        if (!gesture.held.some(({ id }) => stage.selectedIds.includes(id)))
          display.showFrame(gesture.held, false);
        return;
      case 'holding': {
        if (isNew) this.lift(gesture.pose.members.map(({ id }) => id));
        const guides = previous.phase === 'holding' ? previous.pose.guides : NO_GUIDES;
        if (!isNew && hasNewGuide(guides, gesture.pose.guides)) this.tick();
        return;
      }
      case 'stretching': {
        // Stretching changes how the element looks, so its own layer is painted again as it goes.
        const shown = this.measured(gesture.shown);
        const elements = withEdits(stage.elements, stretching(gesture.element, shown));
        display.show(elements, [shown], true);
        return display.showFrame([shown], true);
      }
      case 'boxing':
        return display.live.box.set(gesture.box);
      case 'viewing':
        display.view = gesture.view;
        if (!isNew) return;
        display.live.box.set(null);
        display.showSelection(stage.elements);
        return display.traces.end(false, display.view);
      case 'tracing':
        if (tool === 'erase') return display.traces.rub({ points: gesture.points, width: eraserSize });
        // A full page says so before the line is drawn, not after.
        if (isNew && !inkToJoin(stage.elements, this.lastInkId, ink) && !hasRoomFor(1)) return this.end();
        return display.traces.draw(gesture.points, ink, stage.view);
    }
  }

  private lift(ids: readonly string[]): void {
    finishText();
    const wasTyping = this.display.scene.shown.getState()?.typedId;
    const elements = wasTyping ? pageElements() : (this.session?.stage.elements ?? []);
    const held = elements.filter(({ id }) => ids.includes(id));
    this.display.show(elements, held, true);
    this.display.showFrame(held, false);
  }

  private tick(): void {
    if (performance.now() - this.lastTickAt < SHORTEST_TICK_GAP_MS) return;
    this.lastTickAt = performance.now();
    haptics.tick();
  }

  private measured(element: BoxedElement): BoxedElement {
    if (element.kind !== 'text' || !this.painter) return element;
    return resizedText(element, this.painter.measureText(element.payload), false);
  }

  private save(outcome: Outcome, session: Session): void {
    switch (outcome.kind) {
      case 'tap':
        return tap(outcome.point, session.stage, session.extendsSelection);
      case 'place':
        return place(outcome.pose);
      case 'stretch':
        return void perform(stretching(elementById(outcome.element.id), this.measured(outcome.element)));
      case 'box':
        return selectWithin(outcome.box, session.extendsSelection);
      case 'trace': {
        const isSaved =
          session.tool === 'erase' ? this.erase(outcome.points, session) : this.ink(outcome.points, session);
        this.display.traces.end(isSaved, session.stage.view);
      }
    }
  }

  private ink(points: readonly StrokePoint[], { ink: style }: Session): boolean {
    const { pageId } = useEditor.getState();
    const isSaved = perform(
      inkEdits(pageElements(), { points, style, pageId, lastInkId: this.lastInkId }, newId),
    );
    if (isSaved) this.lastInkId = pageElements().at(-1)?.id;
    return isSaved;
  }

  /** Only ink that was on the screen is cut. */
  private erase(points: readonly StrokePoint[], { stage, eraserSize }: Session): boolean {
    const seen = new Set(stage.elements.map(({ payload }) => payload));
    const elements = pageElements().filter(({ payload }) => seen.has(payload));
    const path = points.map(([x, y]) => ({ x, y }));
    return perform(eraseEdits(elements, path, eraserSize, newId));
  }
}
