import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AuthFrame } from '@/components/auth/AuthFrame';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { ResetCodeForm } from '@/components/auth/ResetCodeForm';

export default function ResetScreen() {
  const typed = useLocalSearchParams<{ email?: string }>().email ?? '';
  const [{ email, sent }, setStep] = useState({ email: typed, sent: false });
  return (
    <AuthFrame title="Reset your password" back>
      {sent ? (
        <NewPasswordForm email={email} onAskAgain={() => setStep({ email, sent: false })} />
      ) : (
        <ResetCodeForm email={email} onSent={(address) => setStep({ email: address, sent: true })} />
      )}
    </AuthFrame>
  );
}
