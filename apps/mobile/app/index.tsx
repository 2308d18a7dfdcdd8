import { Redirect } from 'expo-router';
import { useSession } from '@/stores/session';

export default function Landing() {
  return <Redirect href={useSession((session) => session.justSignedIn) ? '/library' : '/daily'} />;
}
