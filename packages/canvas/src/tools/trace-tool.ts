import type { StrokePoint } from '@junk-journal/records';
import { distance } from '../editing/frame';
import { inkPoint } from '../editing/ink';
import { boxContains, growBox } from '../geometry/box';
import { PAGE_BOX } from '../geometry/element-box';
import type { Contact } from './contacts';
import { ending, viewing, viewTurn, type Outcome, type Stage, type Tool } from './gesture';
import { toPage } from './view';

/** In points on the screen: closer samples are only tremor. */
const SHORTEST_STEP = 0.75;
/** A line no longer than this when a second finger lands was the start of a pinch. */
const PINCH_START = 60;
/** Ink that stays further off the page than this could never be seen or picked up. */
const PAGE_OVERHANG = 4;

function pointOf(contact: Contact, { view }: Stage): StrokePoint {
  const { x, y } = toPage(view, contact);
  return inkPoint(x, y, contact.pressure);
}

function traced(points: readonly StrokePoint[]): Outcome | undefined {
  const page = growBox(PAGE_BOX, PAGE_OVERHANG);
  return points.some(([x, y]) => boxContains(page, { x, y })) ? { kind: 'trace', points } : undefined;
}

/** Follows one contact across the page, for a brush or the eraser. */
export const traceTool: Tool = (gesture, contacts, stage) => {
  const [contact] = contacts;
  switch (gesture.phase) {
    case 'idle':
      if (!contact) return { gesture };
      if (contacts.length > 1 || (stage.prefersPen && contact.kind === 'finger')) {
        return { gesture: viewing(contacts, stage.view, stage.desk) };
      }
      return { gesture: { phase: 'tracing', last: contact, length: 0, points: [pointOf(contact, stage)] } };
    case 'tracing': {
      const { last, length, points } = gesture;
      if (contact?.id !== last.id) return ending(contacts, traced(points));
      if (contacts.length > 1) {
        const outcome = length > PINCH_START ? traced(points) : undefined;
        return { gesture: viewing(contacts, stage.view, stage.desk), outcome };
      }
      const step = distance(last, contact);
      if (step < SHORTEST_STEP) return { gesture };
      return {
        gesture: {
          ...gesture,
          last: contact,
          length: length + step,
          points: [...points, pointOf(contact, stage)],
        },
      };
    }
    case 'viewing':
      return viewTurn(gesture, contacts);
    default:
      return ending(contacts);
  }
};
