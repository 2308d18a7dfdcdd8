import { Celebration } from '@/components/daily/Celebration';
import { DailyBoard } from '@/components/daily/DailyBoard';
import { TabScreen } from '@/components/shell/TabScreen';
import { formatDate } from '@/lib/locale';
import { useToday } from '@/stores/today';

export default function DailyTab() {
  return (
    <TabScreen title="Daily" subtitle={formatDate(useToday(), 'weekday-day-month')}>
      <DailyBoard />
      <Celebration />
    </TabScreen>
  );
}
