import { BinList } from '@/components/bin/BinList';
import { Screen } from '@/components/ui';

export default function BinRoute() {
  return (
    <Screen back title="Recently deleted">
      <BinList />
    </Screen>
  );
}
