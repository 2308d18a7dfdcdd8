import { router } from 'expo-router';

export type PaywallReason = 'journals' | 'pages' | 'brush' | 'asset' | 'template';

export const openPaywall = (reason?: PaywallReason): void =>
  router.push({ pathname: '/paywall', params: { reason } });
export const openPage = (id: string): void => router.push({ pathname: '/page/[id]', params: { id } });
export const openTemplate = (id: string): void => router.push({ pathname: '/template/[id]', params: { id } });
export const openJournal = (id: string): void => router.push({ pathname: '/journal/[id]', params: { id } });

/** A link or a reload can open a screen with nothing beneath it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
