import { CREDITS, LICENCE_URLS } from '@junk-journal/catalogue';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '@/components/ui';
import { space } from '@/theme';

interface CreditsSheetProps {
  onClose: () => void;
}

export function CreditsSheet({ onClose }: CreditsSheetProps) {
  return (
    <Sheet title="Credits" onClose={onClose}>
      {CREDITS.map(({ title, author, licence, url, use }) => (
        <View key={title}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" colour="secondaryText">
            {author}. {use}.
          </Text>
          <View style={styles.links}>
            <Button
              label="Source"
              aria-label={`Source of ${title}`}
              role="link"
              variant="plain"
              compact
              onPress={() => void Linking.openURL(url)}
            />
            <Button
              label={licence}
              role="link"
              variant="plain"
              compact
              onPress={() => void Linking.openURL(LICENCE_URLS[licence])}
            />
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.md },
});
