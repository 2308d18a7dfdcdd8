import type { Background, OwnTemplate, PageElement } from '@junk-journal/records';
import {
  adding,
  changing,
  elementsForTemplate,
  freshTracking,
  NO_CONTENT,
  removing,
  titleOfCopy,
  type Edit,
  type Keeping,
} from '@junk-journal/rules';
import { newId } from '@/lib/ids';
import { accountId, deviceStore } from './account';
import { commitWithUndo } from './undoable-action';

export interface TemplateSource {
  background: Background;
  elements: readonly PageElement[];
  keeping: Keeping;
}

const filling = (id: string, { elements, keeping }: TemplateSource): Edit[] =>
  elementsForTemplate(elements, id, keeping, newId).map((element) => adding('element', element));

export function saveTemplate(title: string, source: TemplateSource): void {
  const { background } = source;
  const template = { ...freshTracking(newId()), ...NO_CONTENT, ownerId: accountId(), title, background };
  commitWithUndo([adding('ownTemplate', template), ...filling(template.id, source)], `Saved as “${title}”`);
}

/** It keeps its id, so the days that start from it follow. */
export async function replaceTemplate(
  template: OwnTemplate,
  title: string,
  source: TemplateSource,
): Promise<void> {
  const former = await deviceStore().readElements(template.id);
  commitWithUndo(
    [
      changing('ownTemplate', template, { title, background: source.background }),
      ...former.map((element) => removing('element', element)),
      ...filling(template.id, source),
    ],
    `Replaced “${template.title}”`,
  );
}

export async function duplicateTemplate({ id, title, background }: OwnTemplate): Promise<void> {
  const elements = await deviceStore().readElements(id);
  saveTemplate(titleOfCopy(title), { background, elements, keeping: { photos: true, texts: true } });
}

export const renameTemplate = (template: OwnTemplate, title: string): void =>
  void deviceStore().commit([changing('ownTemplate', template, { title })]);

export const deleteTemplate = (template: OwnTemplate): void =>
  commitWithUndo([removing('ownTemplate', template)], 'Template deleted');
