import type { Background, Page } from '@junk-journal/records';
import type { PageDraft } from '@junk-journal/rules';
import type { ComponentType } from 'react';
import type { PhotoProgress } from '@/components/photos/pick-photos';
import type { IconName } from '@/components/ui';
import type { TemplateChoice } from '@/stores/template-use';
import type { Landing } from './landing';

/** What the user has chosen in the sheet. Each source reads the part that it offers. */
export interface Choices {
  paper: Background;
  count: number;
  /** The index of the page to duplicate. */
  original: number;
  template?: TemplateChoice;
}

export interface SourceSetting {
  pages: readonly Page[];
  /** The place that the user asked for. */
  index: number;
  choices: Choices;
}

export interface SourceOptionsProps extends SourceSetting {
  onChange: (change: Partial<Choices>) => void;
}

/** One kind of thing that new pages can be made from. */
export interface PageSource {
  label: string;
  icon: IconName;
  needsPages?: boolean;
  /** True while there is still something to choose. */
  isUndecided?(choices: Choices): boolean;
  Options: ComponentType<SourceOptionsProps>;
  /** Where its pages land and how many there will be, as far as is known before the button is pressed. */
  landing(setting: SourceSetting): Landing;
  /** The button's words, if not "Add page" or "Add 3 pages". */
  action?: string;
  /** None, if the user changes their mind. */
  drafts(setting: SourceSetting, onProgress: PhotoProgress): Promise<PageDraft[]>;
}
