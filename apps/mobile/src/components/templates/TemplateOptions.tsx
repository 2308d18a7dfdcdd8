import { periodOf } from '@junk-journal/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SourceOptionsProps } from '@/components/add-page/page-source';
import { Button, Stepper, Text } from '@/components/ui';
import { useToday } from '@/stores/today';
import { space } from '@/theme';
import { FilledPage } from './FilledPage';
import { periodName } from './period-name';
import { TemplatePicker } from './TemplatePicker';

/** A month of daily pages. */
const MOST_AT_ONCE = 31;

/** The Template tab of the Add pages sheet. It opens the picker until one is chosen. */
export function TemplateOptions({ choices: { template, count }, onChange }: SourceOptionsProps) {
  const today = useToday();
  const [isPicking, setPicking] = useState(!template);
  const period = template && periodOf(template.page.elements);
  const first = period && periodName(template.date, period);
  return (
    <>
      <View style={styles.choice}>
        {template && <FilledPage page={template.page} date={template.date} width={96} />}
        <View style={styles.words}>
          {template && <Text variant="strong">{template.entry.title}</Text>}
          {first && (
            <Text variant="small" colour="secondaryText">
              {count === 1 ? first : `A page for each ${period}, starting with ${first}`}
            </Text>
          )}
          <Button
            compact
            variant="tinted"
            label={template ? 'Change template' : 'Choose a template'}
            onPress={() => setPicking(true)}
          />
        </View>
      </View>
      <Stepper
        label="How many"
        value={count}
        max={MOST_AT_ONCE}
        onChange={(chosen) => onChange({ count: chosen })}
      />
      {isPicking && (
        <TemplatePicker
          title="Choose a template"
          date={template?.date ?? today}
          onChoose={(chosen) => {
            onChange({ template: chosen });
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.sm },
});
