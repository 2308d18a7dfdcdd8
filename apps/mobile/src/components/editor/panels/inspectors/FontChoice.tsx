import { FONT_LABELS } from '@junk-journal/canvas';
import { FONTS, type FontName } from '@junk-journal/records';
import { StyleSheet } from 'react-native';
import { SampleChoice } from '@/components/pickers/SampleChoice';
import { Text } from '@/components/ui';
import { useJournalFonts } from '@/lib/fonts';
import { space } from '@/theme';
import { ScrollRow, shareAlong } from '@/components/pickers/ScrollRow';

interface FontChoiceProps {
  value: FontName;
  onChange: (font: FontName) => void;
}

export function FontChoice({ value, onChange }: FontChoiceProps) {
  const isLoaded = useJournalFonts();
  const options = FONTS.map((font) => ({
    value: font,
    label: FONT_LABELS[font],
    captionless: true,
    sample: (
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.name, isLoaded && { fontFamily: font }]}
      >
        {FONT_LABELS[font]}
      </Text>
    ),
  }));
  return (
    <ScrollRow startAt={shareAlong(FONTS, value)}>
      <SampleChoice label="Font" options={options} value={value} onChange={onChange} />
    </ScrollRow>
  );
}

const styles = StyleSheet.create({ name: { fontSize: 19, lineHeight: 40, paddingHorizontal: space.xs } });
