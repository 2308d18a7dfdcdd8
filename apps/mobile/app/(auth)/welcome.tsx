import { AuthFrame } from '@/components/auth/AuthFrame';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { Welcome } from '@/components/auth/Welcome';

export default function Onboarding() {
  return (
    <AuthFrame>
      <Welcome />
      <CredentialsForm />
    </AuthFrame>
  );
}
