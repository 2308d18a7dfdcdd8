import { BackendFailure, fetchStanding, verifyReceipt } from '@junk-journal/backend-client';
import type { Standing } from '@junk-journal/records';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { testStore, type AppStore } from '@/lib/app-store';
import { messageOf } from '@/lib/message-of';
import { queryClient } from '@/lib/query-client';
import { deviceStore, readNote, useNote } from './account';
import { backend, refreshUser } from './session';

const STANDING_KEY = ['standing'];
const UNVERIFIED_NOTE = 'unverified-receipts';
const RETRY_MS = 60_000;

interface Checkout {
  state: 'idle' | 'processing' | 'success' | 'failed';
  failure?: string;
}

export const useCheckout = create<Checkout>(() => ({ state: 'idle' }));
export const resetCheckout = (): void => useCheckout.setState({ state: 'idle' });

function adopt(standing: Standing): Standing {
  refreshUser(standing.user);
  queryClient.setQueryData(STANDING_KEY, standing);
  return standing;
}

const readStanding = async () => adopt(await fetchStanding(backend.request));
export const useStanding = () => useQuery({ queryKey: STANDING_KEY, queryFn: readStanding });

const unverified = () => readNote<string[]>(UNVERIFIED_NOTE) ?? [];

/** A paid receipt is stored before it is sent, and stays until the server has accepted or refused it. */
async function verify(receipt: string): Promise<void> {
  const store = deviceStore();
  const others = () => unverified().filter((each) => each !== receipt);
  await store.setNote(UNVERIFIED_NOTE, [...others(), receipt]);
  try {
    adopt(await verifyReceipt(backend.request, receipt));
  } catch (error) {
    if (!(error instanceof BackendFailure && error.kind === 'refused')) {
      throw new Error(
        'Your payment could not be confirmed yet. The receipt is kept and will be tried again.',
        { cause: error },
      );
    }
    await store.setNote(UNVERIFIED_NOTE, others());
    throw error;
  }
  await store.setNote(UNVERIFIED_NOTE, others());
}

export async function startPurchase(store: AppStore): Promise<'success' | 'failed'> {
  useCheckout.setState({ state: 'processing' });
  try {
    // Somebody whose payment is still unconfirmed must not pay twice.
    await verify(unverified()[0] ?? (await store.buy()));
    useCheckout.setState({ state: 'success' });
    return 'success';
  } catch (error) {
    useCheckout.setState({ state: 'failed', failure: messageOf(error) });
    return 'failed';
  }
}

export async function restore(store: AppStore = testStore()): Promise<Standing> {
  for (const receipt of new Set([...unverified(), ...(await store.pastReceipts())])) await verify(receipt);
  return readStanding();
}

/** Tries kept receipts again at launch, and then each minute until none is left. */
export function useReceiptRetries(): void {
  const waiting = useNote<string[]>(UNVERIFIED_NOTE)?.[0];
  useEffect(() => {
    if (!waiting) return;
    const retry = () => {
      // A failure keeps the receipt, for the next try.
      if (useCheckout.getState().state !== 'processing') verify(waiting).catch(() => undefined);
    };
    retry();
    const timer = setInterval(retry, RETRY_MS);
    return () => clearInterval(timer);
  }, [waiting]);
}
