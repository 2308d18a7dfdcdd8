import type { DeviceStore } from '@junk-journal/device-store';
import type { Edit } from '@junk-journal/rules';
import { ACTION_WEIGHTS, actionsOn } from './actions';
import { markOf, marksIn, shownMarks } from './ledger';
import type { Phone } from './phone';
import type { World } from './world';

const elementMarks = (action: Edit[], side: 'before' | 'after'): string[] =>
  action.flatMap((edit) => {
    const element = edit.entity === 'element' && edit[side];
    const isRewritten = edit.entity === 'element' && edit.before?.payload !== edit.after?.payload;
    return element && isRewritten && !(element.seeded && !edit.before) ? markOf(element) : [];
  });

/** All that the phone shows in the pages, journals and library items that an action deletes. */
function marksUnder(store: DeviceStore, action: Edit[]): Promise<Set<string>> {
  const holderIds = action.flatMap((edit) => {
    if (edit.entity === 'place' || edit.after || !edit.before) return [];
    return edit.entity === 'journal' ? edit.before.pageOrder : edit.before.id;
  });
  return marksIn(store, holderIds);
}

/** Does one thing on a phone, or undoes one, and enters in the ledger what the user meant by it. */
export async function act(phone: Phone, world: World): Promise<void> {
  const { launch } = phone;
  const { store, account, undoSteps } = launch;
  const before = await shownMarks(store);
  // Each screen keeps its own history, so an older action can be undone before a newer one.
  const undone = world.dice.chance(0.15) ? undoSteps.splice(-world.dice.between(1, 6), 1)[0] : undefined;
  const name = undone ? 'undo' : world.dice.weighted(ACTION_WEIGHTS);
  let action: Edit[];
  let removed: string[];

  if (undone) {
    action = await store.undo(undone.action);
    await store.save();
    const taken = [...elementMarks(action, 'before'), ...(await marksUnder(store, action))];
    removed = undone.shown.filter((mark) => taken.includes(mark));
  } else {
    action = (await (await actionsOn(phone, world))[name as keyof typeof ACTION_WEIGHTS]()) ?? [];
    removed = [...elementMarks(action, 'before'), ...(await marksUnder(store, action))];
    await store.commit(action);
  }
  if (action.length === 0) return;

  const appeared = [...(await shownMarks(store))].filter((mark) => !before.has(mark));
  const shown = [...new Set([...appeared, ...elementMarks(action, 'after')])].filter(
    (mark) => mark !== 'A prompt',
  );
  const edited = [...elementMarks(action, 'before'), ...elementMarks(action, 'after')];
  const reachOf = (mark: string) => (edited.includes(mark) ? 'itself' : 'holder');
  for (const mark of removed) account.ledger.remove(mark, phone.name, reachOf(mark));
  for (const mark of shown) account.ledger.add(mark, phone.name, reachOf(mark));
  if (name !== 'openDay' && (!undone || world.dice.chance(0.5))) undoSteps.push({ action, shown });

  const isSaved = !store.snapshot.saveFailure;
  launch.unsavedMarks = isSaved ? [] : [...launch.unsavedMarks, ...shown];
  for (const edit of isSaved ? action : []) {
    if (edit.entity === 'visit' && edit.after) account.ledger.visitedDates.add(edit.after.date);
  }
  world.note(phone, name, { action, removed, shown, isSaved });
}
