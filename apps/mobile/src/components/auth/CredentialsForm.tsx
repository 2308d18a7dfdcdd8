import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, signUpSchema } from '@junk-journal/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, FormField, IconButton, Notice } from '@/components/ui';
import { messageOf } from '@/lib/message-of';
import { backend, beginSession, useSession } from '@/stores/session';
import { space } from '@/theme';
import { EmailField } from './EmailField';

type Intent = 'signIn' | 'signUp';

const SCHEMAS = { signIn: signInSchema, signUp: signUpSchema };

/** One form for both: a new user and a returning one type the same two things. */
export function CredentialsForm() {
  const expired = useSession((session) => session.expired);
  const lastEmail = useSession((session) => session.user?.email ?? '');
  const [intent, setIntent] = useState<Intent>('signIn');
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setError, setFocus, getValues, formState } = useForm({
    defaultValues: { email: expired ? lastEmail : '', password: '' },
    resolver: zodResolver(signInSchema),
  });

  const submit = (chosen: Intent) =>
    void handleSubmit(async (credentials) => {
      setIntent(chosen);
      const weakness = SCHEMAS[chosen].safeParse(credentials).error?.issues[0];
      if (weakness) return setError('password', weakness, { shouldFocus: true });
      try {
        await beginSession(await backend[chosen](credentials));
      } catch (error) {
        setError('root', { message: messageOf(error) });
      }
    })();

  const busyWith = formState.isSubmitting ? intent : undefined;
  const failure = formState.errors.root?.message;
  return (
    <View style={styles.form}>
      {expired && <Notice tone="note" message="Please sign in again. Your work is safe on this device." />}
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label="Password"
        hint="New here? Choose at least 8 characters."
        secureTextEntry={!revealed}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit(intent)}
        trailing={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what you type' : 'Show what you type'}
            colour="secondaryText"
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {failure && <Notice tone="error" message={failure} />}
      <Button
        label="Sign in"
        busy={busyWith === 'signIn'}
        disabled={formState.isSubmitting}
        onPress={() => submit('signIn')}
      />
      <Button
        label="Create account"
        variant="tinted"
        busy={busyWith === 'signUp'}
        disabled={formState.isSubmitting}
        onPress={() => submit('signUp')}
      />
      <Button
        label="Forgot your login?"
        variant="plain"
        compact
        onPress={() => router.push({ pathname: '/reset', params: { email: getValues('email') } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md } });
