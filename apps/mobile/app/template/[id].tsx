import { useLocalSearchParams } from 'expo-router';
import { TemplateScreen } from '@/components/templates/TemplateScreen';

export default function TemplateRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TemplateScreen key={id} id={id} />;
}
