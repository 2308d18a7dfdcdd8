import type { ReactNode } from 'react';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends Partial<HeaderProps> {
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({ title, inTabs, children, ...header }: ScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={inTabs ? TAB_EDGES : undefined} style={styles.screen}>
      {title !== undefined && <Header title={title} {...header} />}
      {children}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({ screen: { flex: 1, backgroundColor: palette.screen } }));
