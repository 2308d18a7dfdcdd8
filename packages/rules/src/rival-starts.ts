import type { Slot } from './element-merge';

const isUntouched = ({ record, provenance }: Slot) => Boolean(record?.seeded) && !provenance.work?.length;

/**
 * Where devices started one day from different templates: the one with most filled in stays, and on a tie one that was
 * there before `newcomer`. Only the others' untouched elements are surplus. Undefined when there is no rivalry.
 */
export function rivalStarts(live: readonly Slot[], newcomer: string) {
  const untouched = live.filter(isUntouched);
  const templateIds = new Set(untouched.flatMap(({ record }) => record?.startedFrom ?? []));
  const filledCount = (id: string) =>
    live.filter((slot) => slot.record?.startedFrom === id && !isUntouched(slot)).length;
  const [winner, ...losers] = [...templateIds].sort(
    (a, b) => filledCount(b) - filledCount(a) || Number(a === newcomer) - Number(b === newcomer),
  );
  if (!winner || losers.length === 0) return undefined;
  const surplus = untouched.filter(({ record }) => losers.includes(record?.startedFrom ?? ''));
  return { winner, losers, surplusIds: surplus.map(({ id }) => id) };
}
