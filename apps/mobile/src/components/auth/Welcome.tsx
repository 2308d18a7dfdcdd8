import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';
import { WelcomeCollage } from './WelcomeCollage';

export function Welcome() {
  return (
    <View style={styles.welcome}>
      <WelcomeCollage />
      <Text role="heading" variant="display" centred>
        Junk Journal
      </Text>
      <Text colour="secondaryText" centred>
        A fresh page every day, for scraps, photos, ink and plans.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.xs, marginBottom: space.md },
});
