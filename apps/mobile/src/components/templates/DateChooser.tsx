import { addPeriods, type Period } from '@junk-journal/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { CalendarSheet } from './CalendarSheet';
import { periodName } from './period-name';

interface DateChooserProps {
  date: string;
  period: Period;
  onChange: (date: string) => void;
}

/** Steps by the time that a template covers, or opens a calendar. */
export function DateChooser({ date, period, onChange }: DateChooserProps) {
  const [isOpen, setOpen] = useState(false);
  const step = (count: number) => onChange(addPeriods(date, period, count));
  return (
    <View role="group" aria-label="Date" style={styles.row}>
      <IconButton icon="chevron-back" label={`Previous ${period}`} onPress={() => step(-1)} />
      <Button
        compact
        variant="plain"
        icon="calendar-outline"
        label={periodName(date, period)}
        style={styles.date}
        onPress={() => setOpen(true)}
      />
      <IconButton icon="chevron-forward" label={`Next ${period}`} onPress={() => step(1)} />
      {isOpen && <CalendarSheet date={date} onChoose={onChange} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, date: { flex: 1 } });
