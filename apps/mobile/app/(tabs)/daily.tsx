import { TabScreen } from '@/components/shell/TabScreen';

export default function DailyTab() {
  return <TabScreen title="Daily">{null}</TabScreen>;
}
