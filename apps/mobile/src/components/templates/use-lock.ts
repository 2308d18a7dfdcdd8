import { usePremium } from '@/stores/session';
import type { TemplateEntry } from '@/stores/templates';

export function useIsLocked({ isPremium }: TemplateEntry): boolean {
  const premium = usePremium();
  return isPremium && !premium;
}
