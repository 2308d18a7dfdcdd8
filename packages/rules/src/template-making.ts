import type { ElementOf, PageElement } from '@junk-journal/records';
import { copyElement } from './fresh';

/** What stays when a page becomes a template. Otherwise photos become slots, and texts prompts. */
export interface Keeping {
  photos: boolean;
  texts: boolean;
}

const PROMPT_CHARACTERS = 80;

export const isOwnPhoto = (element: PageElement): element is ElementOf<'image'> =>
  element.kind === 'image' && element.payload.imageKey !== undefined;

/** Words that the user wrote. Dates are not, and nor are locked headings. */
export const isWriting = (element: PageElement): element is ElementOf<'text'> =>
  element.kind === 'text' &&
  element.payload.text !== '' &&
  !element.payload.dateField &&
  (element.payload.prompt !== undefined || !element.locked);

function asSlot(photo: ElementOf<'image'>): PageElement {
  const { imageKey: _, crop: __, ...payload } = photo.payload;
  return { ...photo, payload };
}

function asPrompt(text: ElementOf<'text'>): PageElement {
  const { payload } = text;
  const prompt = payload.prompt ?? Array.from(payload.text.trim()).slice(0, PROMPT_CHARACTERS).join('');
  return { ...text, payload: { ...payload, text: '', prompt } };
}

/** A page's elements as a template holds them: under new ids, with nothing ticked. */
export function elementsForTemplate(
  elements: readonly PageElement[],
  templateId: string,
  keeping: Keeping,
  newId: () => string,
): PageElement[] {
  return elements.map((source) => {
    const element = { ...copyElement(source, newId(), templateId), ticks: [] };
    if (!keeping.photos && isOwnPhoto(element)) return asSlot(element);
    return !keeping.texts && isWriting(element) ? asPrompt(element) : element;
  });
}
