import type { TemplatePage } from '@junk-journal/records';
import { elementsFromTemplate } from '@junk-journal/rules';
import { LRUCache } from 'lru-cache';
import { StyleSheet } from 'react-native';
import { ContentPreview } from '@/components/page-view';
import { datingFor } from '@/stores/template-content';
import { radius, shadow } from '@/theme';

interface FilledPageProps {
  page: TemplatePage;
  date: string;
  width: number;
  /** The template's id, to store the picture under. */
  keptAs?: string;
}

// A tile that scrolls back into view gets the same elements, whose picture is then known at once.
const lastFilled = new LRUCache<TemplatePage, { date: string; elements: TemplatePage['elements'] }>({
  max: 150,
});

function filled(page: TemplatePage, date: string) {
  const known = lastFilled.get(page);
  const elements = known?.date === date ? known.elements : elementsFromTemplate(page, '', datingFor(date));
  lastFilled.set(page, { date, elements });
  return elements;
}

/** A template's page as it would be on that date. */
export function FilledPage({ page, date, width, keptAs }: FilledPageProps) {
  return (
    <ContentPreview
      testID="template-page"
      background={page.background}
      elements={filled(page, date)}
      width={width}
      keptAs={keptAs}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { borderRadius: radius.page, boxShadow: shadow.paper } });
