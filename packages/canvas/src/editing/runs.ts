import type { PageElement } from '@junk-journal/records';

/** Neighbours in the stack that are flattened into one picture. */
export interface Run {
  elements: readonly PageElement[];
  /** Its elements are selected or held, and it moves with them. */
  lifted: boolean;
}

/** A page rests in about this many runs: picking an element up paints only the one that it was in. */
const RESTING_RUNS = 6;
const SHORTEST_FULL_RUN = 12;
/** Beyond this many, as when much is changed without a pause, the page is divided afresh. */
const MOST_RUNS = 14;
const MOST_LIFTED_RUNS = 3;

export const sameItems = <Item>(a: readonly Item[], b: readonly Item[]): boolean =>
  a.length === b.length && a.every((item, at) => item === b[at]);

function divided(
  previous: readonly Run[],
  elements: readonly PageElement[],
  lifted: ReadonlySet<string>,
): Run[] {
  const longest = Math.max(SHORTEST_FULL_RUN, Math.ceil(elements.length / RESTING_RUNS));
  const formerRun = new Map(
    previous.flatMap((run) => run.elements.map((element) => [element, run] as const)),
  );
  const runs: { elements: PageElement[]; lifted: boolean; former: Run | undefined }[] = [];
  for (const element of elements) {
    const [run, former, isLifted] = [runs.at(-1), formerRun.get(element), lifted.has(element.id)];
    const joins =
      run?.lifted === isLifted &&
      (isLifted || (run.former === former && (former || run.elements.length < longest)));
    if (joins) run.elements.push(element);
    else runs.push({ elements: [element], lifted: isLifted, former });
  }
  return runs.map(({ elements, lifted }) => ({ elements, lifted }));
}

/**
 * Divides a page's elements into runs, keeping each previous run that is still whole. What has changed gets
 * a run of its own, since it is the likeliest to change again. A selection that is scattered through the stack
 * is lifted only while it is held, and then travels on top.
 */
export function planRuns(
  previous: readonly Run[],
  elements: readonly PageElement[],
  liftedIds: readonly string[],
  isHeld: boolean,
): Run[] {
  const lifted = new Set(liftedIds);
  const kept = divided(previous, elements, lifted);
  if (kept.filter((run) => run.lifted).length <= MOST_LIFTED_RUNS) {
    return kept.length > MOST_RUNS ? divided([], elements, lifted) : kept;
  }
  if (!isHeld) return planRuns(previous, elements, [], false);
  const resting = elements.filter(({ id }) => !lifted.has(id));
  const held = elements.filter(({ id }) => lifted.has(id));
  return [...planRuns(previous, resting, [], false), { elements: held, lifted: true }];
}

/** Joins the smallest resting neighbours until few runs are left. */
export function tidyRuns(runs: readonly Run[]): readonly Run[] {
  if (runs.filter(({ lifted }) => !lifted).length <= RESTING_RUNS + 1) return runs;
  const joined = runs.map((run, at) => {
    const next = runs[at + 1];
    return next && !run.lifted && !next.lifted ? [...run.elements, ...next.elements] : undefined;
  });
  const sizes = joined.map((elements) => elements?.length ?? Infinity);
  const at = sizes.indexOf(Math.min(...sizes));
  const elements = joined[at];
  return elements
    ? tidyRuns([...runs.slice(0, at), { elements, lifted: false }, ...runs.slice(at + 2)])
    : runs;
}
