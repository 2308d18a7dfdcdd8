import { View } from 'react-native';
import { Sheet, Text } from '@/components/ui';

interface PrivacySheetProps {
  onClose: () => void;
}

const FACTS = {
  'Your account':
    'Your e-mail address, a hash of your password, your timezone, the dates on which you opened the app, and your Premium receipts.',
  'Your journals':
    'Pages, photos, templates and your library, so that your devices can share them. No other user can see them. Photos lose their location data before they are stored.',
  'Your devices': 'A random identifier for each device, to tell whose change is whose.',
  'What you share':
    'Feature requests are shown to other users without your address. Your votes and likes are shown as counts.',
  'Crash reports':
    'If this build reports crashes, Sentry gets the error and the kind of device, and nothing from your journals.',
  'On the way':
    'All of it travels encrypted. Deleting your account removes it from the server and from this device.',
};

export function PrivacySheet({ onClose }: PrivacySheetProps) {
  return (
    <Sheet title="What data is collected" onClose={onClose}>
      {Object.entries(FACTS).map(([title, fact]) => (
        <View key={title}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" colour="secondaryText">
            {fact}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
