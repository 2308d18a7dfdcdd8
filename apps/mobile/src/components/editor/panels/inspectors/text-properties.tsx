import { PAGE_SIZE, type ElementOf, type FontName, type TextPayload } from '@junk-journal/records';
import { StyleSheet, View } from 'react-native';
import { legibleOn } from '@/components/pickers/legible';
import { PreviewSlider } from '@/components/pickers/PreviewSlider';
import { DateFieldChoice } from '@/components/templates/DateFieldChoice';
import { Button } from '@/components/ui';
import { editText } from '@/stores/editor';
import { space } from '@/theme';
import { AlignIcon } from './AlignIcon';
import { FontChoice } from './FontChoice';
import type { Property } from './Inspector';
import { colourProperty, sliderProperty } from './properties';
import { restyle } from './restyle';
import { SampleChoice } from '@/components/pickers/SampleChoice';

const ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

const setFont = restyle('text', (font: FontName) => ({ font }));
const setSize = restyle('text', (size: number) => ({ size }));
const setColour = restyle('text', (colour: string) => ({ colour }));
const setAlign = restyle('text', (align: TextPayload['align']) => ({ align }));
const setWidth = restyle('text', (width: number) => ({ width, hugsText: false }));
const setHugging = restyle('text', (hugsText: boolean) => ({ hugsText }));

export function textProperties(
  element: ElementOf<'text'>,
  { ground, canEdit }: { ground: string; canEdit: boolean },
): (Property | false)[] {
  const { id, payload: text } = element;
  const setBacking = restyle('text', (backing: string | null, { colour }) => ({
    backing,
    colour: legibleOn(backing ?? ground, colour),
  }));
  const alignments = ALIGNMENTS.map((option) => ({ ...option, sample: <AlignIcon align={option.value} /> }));
  return [
    canEdit && { label: 'Edit', icon: 'create-outline', onPress: () => editText(id) },
    { label: 'Font', icon: 'text', control: <FontChoice value={text.font} onChange={setFont.onChange} /> },
    sliderProperty('Size', 'resize-outline', { value: text.size, min: 16, max: 240, ...setSize }),
    colourProperty('Colour', { value: text.colour, ground: text.backing ?? ground, ...setColour }),
    (text.text === '' || text.dateField !== undefined) && {
      label: 'Date',
      icon: 'calendar-outline',
      control: <DateFieldChoice text={element} />,
    },
    {
      label: 'Align',
      icon: <AlignIcon align={text.align} />,
      control: (
        <SampleChoice
          label="Alignment"
          options={alignments}
          value={text.align}
          onChange={setAlign.onChange}
        />
      ),
    },
    {
      label: 'Width',
      icon: 'code-outline',
      control: (
        <View style={styles.row}>
          <View style={styles.slider}>
            <PreviewSlider label="Width" value={text.width} min={80} max={PAGE_SIZE.width} {...setWidth} />
          </View>
          <Button
            compact
            variant="tinted"
            label="Fit"
            disabled={text.hugsText || text.dateField !== undefined}
            onPress={() => setHugging.onChange(true)}
          />
        </View>
      ),
    },
    colourProperty('Label', {
      value: text.backing,
      lead: 'Papers',
      ...setBacking,
      onClear: () => setBacking.onChange(null),
    }),
  ];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  slider: { flex: 1 },
});
