import type { PageElement, TemplatePage } from '@junk-journal/records';
import { addDays, addMonths } from './dates';
import { copyElement } from './fresh';
import { derivedId } from './ids';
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
