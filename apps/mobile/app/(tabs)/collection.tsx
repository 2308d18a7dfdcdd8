import { TabScreen } from '@/components/shell/TabScreen';

export default function CollectionTab() {
  return <TabScreen title="Collection">{null}</TabScreen>;
}
