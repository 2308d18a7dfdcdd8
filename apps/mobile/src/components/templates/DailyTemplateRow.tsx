import { useState } from 'react';
import { Icon, Row } from '@/components/ui';
import { useDailyTemplateIds } from '@/stores/daily-template';
import { useTemplateEntries } from '@/stores/templates';
import { DailyTemplateSheet } from './DailyTemplateSheet';

export function DailyTemplateRow() {
  const [isOpen, setOpen] = useState(false);
  const week = useTemplateEntries(useDailyTemplateIds());
  const varies = week.some((entry) => entry?.id !== week[0]?.id);
  return (
    <>
      <Row
        icon="reader-outline"
        label="Daily template"
        detail={varies ? 'By weekday' : (week[0]?.title ?? 'Each day starts blank')}
        trailing={<Icon name="chevron-forward" size={18} colour="secondaryText" />}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DailyTemplateSheet week={week} varies={varies} onClose={() => setOpen(false)} />}
    </>
  );
}
