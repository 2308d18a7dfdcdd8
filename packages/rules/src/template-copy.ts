import type { PageElement, TemplateContent, TemplatePage } from '@junk-journal/records';
import { addDays, addMonths } from './dates';
import { copyElement } from './fresh';
import { derivedId } from './ids';
import { mediaKeyOf } from './media-keys';
import { byStacking, Z_STEP } from './stacking';
import { dated, type Dating } from './template-dating';

/**
 * The one deep copy of a template's page, on devices and on the server. Ids are derived from the new page's, so two
 * devices that fill in the same daily page make the same elements. Using a template again on one page needs a `salt`.
 */
export function elementsFromTemplate(
  { elements, ahead }: TemplatePage,
  pageId: string,
  dating: Dating,
  salt = '',
): PageElement[] {
  const date = ahead ? addDays(addMonths(dating.date, ahead.months), ahead.days) : dating.date;
  return elements.map((element) =>
    dated(copyElement(element, derivedId('from-template', pageId, salt, element.id), pageId), {
      ...dating,
      date,
    }),
  );
}

/** `elements` in their order, but beneath all of `others` and all that is added later. */
export function stackedUnder(
  elements: readonly PageElement[],
  others: readonly PageElement[],
): PageElement[] {
  const floor = Math.min(0, ...others.map(({ z }) => z));
  return [...elements]
    .sort(byStacking)
    .map((element, place) => ({ ...element, z: floor - (elements.length - place) * Z_STEP }));
}

/** What a daily page starts with: the same on every device, and no content until it is filled in. */
export const dayElementsFrom = (
  templateId: string,
  template: TemplatePage,
  pageId: string,
  dating: Dating,
): PageElement[] =>
  stackedUnder(elementsFromTemplate(template, pageId, dating), []).map((element) => ({
    ...element,
    seeded: true,
    startedFrom: templateId,
  }));

/** The keys of the photos on a template's cover and pages. */
export const photoKeysOf = ({ cover, pages }: TemplateContent): string[] => [
  ...new Set(
    [cover ?? {}, ...pages.flatMap(({ elements }) => elements)].flatMap((part) => mediaKeyOf(part) ?? []),
  ),
];
