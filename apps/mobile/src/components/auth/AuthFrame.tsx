import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Column, Screen, type HeaderProps } from '@/components/ui';
import { space } from '@/theme';

interface AuthFrameProps extends Partial<HeaderProps> {
  children: ReactNode;
}

export function AuthFrame({ children, ...header }: AuthFrameProps) {
  return (
    <Screen {...header}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Column contentContainerStyle={[styles.content, !header.title && styles.centred]}>{children}</Column>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { maxWidth: 440, paddingHorizontal: space.xl },
  centred: { justifyContent: 'center' },
});
