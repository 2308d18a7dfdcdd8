import { DEFAULT_PAPER } from '@junk-journal/rules';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import type { TemplateEntry } from '@/stores/templates';
import { space } from '@/theme';
import { FilledPage } from './FilledPage';
import { SmallPicture } from './SmallPicture';

interface DayTemplateRowProps {
  label: string;
  entry: TemplateEntry | 'varies' | undefined;
  date: string;
  onPress: () => void;
  onClear: () => void;
}

const PICTURE_WIDTH = 39;
const BLANK = { background: DEFAULT_PAPER, elements: [] };

export function DayTemplateRow({ label, entry, date, onPress, onClear }: DayTemplateRowProps) {
  const title = entry === 'varies' ? 'Differs by weekday' : (entry?.title ?? 'Blank');
  return (
    <View style={styles.row}>
      <Touchable aria-label={`${label}: ${title}`} style={[styles.row, styles.wide]} onPress={onPress}>
        {typeof entry === 'object' ? (
          <SmallPicture entry={entry} date={date} width={PICTURE_WIDTH} />
        ) : (
          <FilledPage page={BLANK} date={date} width={PICTURE_WIDTH} />
        )}
        <View style={styles.wide}>
          <Text variant="strong">{label}</Text>
          <Text variant="small" colour="secondaryText">
            {title}
          </Text>
        </View>
        {!entry && <Icon name="chevron-forward" size={18} colour="secondaryText" />}
      </Touchable>
      {entry && (
        <IconButton
          icon="close-circle-outline"
          colour="secondaryText"
          label={`${label}: start blank`}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wide: { flex: 1 },
});
