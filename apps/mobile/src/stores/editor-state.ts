import { PAGE_BOX, withEdits, type InkStyle, type Box } from '@junk-journal/canvas';
import type { Background, ElementOf, Page, PageElement } from '@junk-journal/records';
import { DEFAULT_PAPER, type Edit } from '@junk-journal/rules';
import { useMemo } from 'react';
import { create } from 'zustand';
import { deviceStore, useJournals } from './account';

export type EditorTool = 'select' | 'draw' | 'erase';
export type Ink = Omit<InkStyle, 'seed'>;
/** A brush keeps a second colour for dark pages. */
export type BrushSettings = Ink & { colourOnDark?: string };

export interface EditorState {
  /** Empty while no page is open. */
  pageId: string;
  tool: EditorTool;
  selectedIds: readonly string[];
  /** A tap adds to the selection or takes from it, instead of replacing it. */
  selectingSeveral: boolean;
  editingTextId: string | null;
  /** The text being typed, ahead of what is saved of it. */
  draft: ElementOf<'text'> | null;
  /** Shown, not saved. */
  previewed: readonly Edit[] | null;
  brush: BrushSettings;
  /** The colour that new ink and words must show on. */
  ground: string;
  /** The eraser's width, in page units. */
  eraserSize: number;
  canUndo: boolean;
  canRedo: boolean;
  canPaste: boolean;
  /** The part of the page that shows. New things land in its middle. */
  inView: Box;
}

export const UNTOUCHED = {
  selectedIds: [],
  selectingSeveral: false,
  previewed: null,
  tool: 'select',
  inView: PAGE_BOX,
} satisfies Partial<EditorState>;

export const DEFAULT_BRUSH: BrushSettings = { brush: 'pen', colour: '#2f2a26', size: 6, opacity: 1 };

export const useEditor = create<EditorState>(() => ({
  ...UNTOUCHED,
  pageId: '',
  editingTextId: null,
  draft: null,
  brush: DEFAULT_BRUSH,
  ground: DEFAULT_PAPER.colour,
  eraserSize: 40,
  canUndo: false,
  canRedo: false,
  canPaste: false,
}));

const NONE: readonly PageElement[] = [];

/** The open page's saved elements, bottom first. */
export const pageElements = (): readonly PageElement[] =>
  deviceStore().snapshot.elements.get(useEditor.getState().pageId) ?? NONE;

export const elementById = (id: string): PageElement | undefined =>
  pageElements().find((element) => element.id === id);

function chosenFrom(
  elements: readonly PageElement[],
  { selectedIds, draft }: Pick<EditorState, 'selectedIds' | 'draft'>,
): PageElement[] {
  return draft ? [draft] : elements.filter(({ id }) => selectedIds.includes(id));
}

/** Bottom first. While a text is being typed, it is that text as it stands. */
export const selectedElements = (): PageElement[] => chosenFrom(pageElements(), useEditor.getState());

export function usePageElements(): readonly PageElement[] {
  const pageId = useEditor((editor) => editor.pageId);
  return useJournals((snapshot) => snapshot.elements.get(pageId)) ?? NONE;
}

export function useSelectedElements(): PageElement[] {
  const elements = usePageElements();
  const selectedIds = useEditor((editor) => editor.selectedIds);
  const draft = useEditor((editor) => editor.draft);
  return useMemo(() => chosenFrom(elements, { selectedIds, draft }), [elements, selectedIds, draft]);
}

export function useEditorPage(): Page | undefined {
  const pageId = useEditor((editor) => editor.pageId);
  return useJournals((snapshot) => snapshot.tables.page.get(pageId));
}

/** The saved elements with the preview laid over them. */
export function shownElements(): readonly PageElement[] {
  const { previewed } = useEditor.getState();
  return previewed ? withEdits(pageElements(), previewed) : pageElements();
}

/** A page's paper, with the preview laid over it. */
export function paperOf(page: Page, previewed: EditorState['previewed']): Background {
  const edit = previewed?.find((other) => other.entity === 'page');
  return edit?.entity === 'page' && edit.after ? edit.after.background : page.background;
}
