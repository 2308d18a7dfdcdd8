import { TabScreen } from '@/components/shell/TabScreen';

export default function LibraryTab() {
  return <TabScreen title="Library">{null}</TabScreen>;
}
