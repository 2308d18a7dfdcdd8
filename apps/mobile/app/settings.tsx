import { ReminderSettings } from '@/components/daily/ReminderSettings';
import { AboutCard } from '@/components/settings/AboutCard';
import { AppearancePicker } from '@/components/settings/AppearancePicker';
import { LeavingCard } from '@/components/settings/LeavingCard';
import { PlanCard } from '@/components/settings/PlanCard';
import { Section } from '@/components/settings/Section';
import { DailyTemplateRow } from '@/components/templates/DailyTemplateRow';
import { Card, Column, Screen } from '@/components/ui';

export default function SettingsScreen() {
  return (
    <Screen title="Settings" back>
      <Column>
        <Section title="Account">
          <PlanCard />
        </Section>
        <Section title="Daily page">
          <ReminderSettings />
          <Card flush>
            <DailyTemplateRow />
          </Card>
        </Section>
        <Section title="Appearance">
          <AppearancePicker />
        </Section>
        <Section title="More">
          <AboutCard />
        </Section>
        <LeavingCard />
      </Column>
    </Screen>
  );
}
