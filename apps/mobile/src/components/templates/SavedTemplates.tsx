import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { openTemplate } from '@/lib/navigation';
import { useSavedTemplates } from '@/stores/templates';
import { useToday } from '@/stores/today';
import { space } from '@/theme';
import { TemplateTile } from './TemplateTile';
import { useMatches } from './use-matches';

interface SavedTemplatesProps {
  query: string;
}

const TILE_WIDTH = 112;

export function SavedTemplates({ query }: SavedTemplatesProps) {
  const today = useToday();
  const entries = useMatches(useSavedTemplates(), query);
  if (entries.length === 0) return null;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="strong" style={styles.heading}>
        Saved templates
      </Text>
      <FlatList
        horizontal
        data={entries}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        renderItem={({ item }) => (
          <TemplateTile entry={item} date={today} width={TILE_WIDTH} onPress={({ id }) => openTemplate(id)} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: space.sm, gap: space.xs },
  heading: { paddingHorizontal: space.xs },
  row: { gap: space.md, padding: space.xs },
});
