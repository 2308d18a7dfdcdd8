import { TabScreen } from '@/components/shell/TabScreen';
import { Button, Column, Text } from '@/components/ui';
import { openPage } from '@/lib/navigation';
import { useStreak } from '@/stores/streak';
import { ensureDayPage } from '@/stores/today';

export default function DailyTab() {
  return (
    <TabScreen title="Daily">
      <Column>
        <Text testID="streak-current">{useStreak().current}</Text>
        <Button testID="today-page" label="Open today's page" onPress={() => openPage(ensureDayPage())} />
      </Column>
    </TabScreen>
  );
}
