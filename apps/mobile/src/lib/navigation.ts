import { router } from 'expo-router';
import { dismissToast } from '@/components/ui/notify';

export type PaywallReason = 'journals' | 'pages' | 'brush' | 'asset' | 'template';

export const openPaywall = (reason?: PaywallReason): void =>
  router.push({ pathname: '/paywall', params: { reason } });
export const openTemplate = (id: string): void => router.push({ pathname: '/template/[id]', params: { id } });
export const openJournal = (id: string): void => router.push({ pathname: '/journal/[id]', params: { id } });

/** An Undo left over from the last screen could take away the page that is being written on. */
export function openPage(id: string): void {
  dismissToast();
  router.push({ pathname: '/page/[id]', params: { id } });
}

/** Takes the place of the screen in front, which Back then skips. */
export const goOnToJournal = (id: string): void =>
  router.replace({ pathname: '/journal/[id]', params: { id } });

/** A link or a reload can open a screen with nothing beneath it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
