import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';
import { PAPER_FIELD_LABELS, PaperField, type PaperChoice } from './PaperField';
import { PaperTypes } from './PaperTypes';

/** Everything about a paper at once, for a form. */
export function PaperPicker(choice: PaperChoice) {
  const hasLines = choice.value.type !== 'solid';
  const colourField = (field: 'colour' | 'lineColour') => (
    <View>
      <Text aria-hidden variant="small" colour="secondaryText">
        {PAPER_FIELD_LABELS[field]}
      </Text>
      <PaperField field={field} {...choice} />
    </View>
  );
  return (
    <View style={styles.picker}>
      <PaperTypes {...choice} />
      {colourField('colour')}
      {hasLines && colourField('lineColour')}
      {hasLines && <PaperField field="spacing" {...choice} />}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
