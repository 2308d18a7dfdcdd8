import { dailyJournalId } from '@junk-journal/rules';
import { DailyTemplateRow } from '@/components/templates/DailyTemplateRow';
import { Card, Icon, Row } from '@/components/ui';
import { openJournal } from '@/lib/navigation';
import { accountId } from '@/stores/account';

/** Rows that concern every day, not one. */
export function DailyLinks() {
  return (
    <Card flush>
      <Row
        icon="book-outline"
        label="Leaf through your days"
        trailing={<Icon name="chevron-forward" size={18} colour="secondaryText" />}
        onPress={() => openJournal(dailyJournalId(accountId()))}
      />
      <DailyTemplateRow />
    </Card>
  );
}
