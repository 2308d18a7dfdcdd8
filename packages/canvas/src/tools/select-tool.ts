import type { PageElement } from '@junk-journal/records';
import { distance, frameAround, frameContains } from '../editing/frame';
import { elementAt } from '../editing/hit-test';
import { boxAround } from '../geometry/box';
import type { Contact } from './contacts';
import {
  ending,
  FINGER_REACH,
  keepsGrip,
  viewing,
  viewTurn,
  type Gesture,
  type Stage,
  type Tool,
  type Turn,
} from './gesture';
import { followPose, poseOf, type ElementGrip, type Pose } from './grip';
import { handleAt, handlePoint, shownFrame, stretched, stretchOf } from './handles';
import { paperSteps } from './snapping';
import { isZoomed, toPage } from './view';

type Phase<Name> = Extract<Gesture, { phase: Name }>;

/** A press becomes a drag after this many points. The drag then counts from the press, so nothing is swallowed. */
const SLOP = { finger: 6, palm: 6, pen: 4, mouse: 3 };
/** A handle is only ever pulled, and a slight turn of a small element is a very short pull. */
const HANDLE_SLOP = 2;

const movable = ({ elements, selectedIds }: Stage) =>
  elements.filter(({ id, locked }) => !locked && selectedIds.includes(id));

const isOn = (elements: readonly PageElement[], contact: Contact, { view }: Stage) =>
  elements.length > 0 && frameContains(shownFrame(frameAround(elements), view), contact);

function pressing(from: Contact, stage: Stage): Gesture {
  const { elements, view, desk, solidity } = stage;
  const selected = movable(stage);
  const handle =
    selected[0] && handleAt(shownFrame(frameAround(selected), view), stretchOf(selected), desk, from);
  if (handle || isOn(selected, from, stage)) return { phase: 'pressing', from, held: selected, handle };
  const free = elements.filter(({ locked }) => !locked);
  const found = elementAt(free, toPage(view, from), FINGER_REACH / view.scale, solidity);
  return { phase: 'pressing', from, held: found ? [found] : [] };
}

/** Whether a press is on a handle as it is drawn. Further out in the handle's reach, a tap is meant for the page. */
function isOnKnob({ from, held, handle }: Phase<'pressing'>, { view }: Stage): boolean {
  if (!handle) return false;
  return distance(from, handlePoint(shownFrame(frameAround(held), view), handle)) <= FINGER_REACH;
}

function carrying(contacts: readonly Contact[], pose: Pose, { view }: Stage): Gesture {
  return {
    phase: 'holding',
    grip: { kind: 'carry', from: contacts.slice(0, 2), view, pose, steps: null },
    pose,
  };
}

/** Two fingers take the selection if either is on it, and otherwise the page. */
function pinching(contacts: readonly Contact[], stage: Stage): Gesture {
  const selected = movable(stage);
  return contacts.some((contact) => isOn(selected, contact, stage))
    ? carrying(contacts, poseOf(selected), stage)
    : viewing(contacts, stage.view, stage.desk);
}

function dragging({ from, held, handle }: Phase<'pressing'>, { view, desk, background }: Stage): Gesture {
  const [element] = held;
  if (!element) {
    return isZoomed(view, desk) ? viewing([from], view, desk) : { phase: 'boxing', from, box: boxAround([]) };
  }
  if (handle?.kind === 'stretch' && element.kind !== 'stroke') {
    return { phase: 'stretching', from, side: handle.side, element, shown: element };
  }
  const pose = poseOf(held);
  const kind: ElementGrip['kind'] = handle && handle.kind !== 'stretch' ? handle.kind : 'carry';
  return { phase: 'holding', grip: { kind, from: [from], view, pose, steps: paperSteps(background) }, pose };
}

function holdTurn({ grip, pose }: Phase<'holding'>, contacts: readonly Contact[], stage: Stage): Turn {
  if (grip.kind === 'carry' && contacts.length > 0 && !keepsGrip(grip, contacts)) {
    return { gesture: carrying(contacts, pose, stage) };
  }
  const followed = followPose(grip, contacts);
  return followed
    ? { gesture: { phase: 'holding', grip, pose: followed } }
    : ending(contacts, { kind: 'place', pose });
}

export const selectTool: Tool = (gesture, contacts, stage) => {
  const finger = 'from' in gesture ? contacts.find(({ id }) => id === gesture.from.id) : contacts[0];
  const onPage = (contact: Contact) => toPage(stage.view, contact);
  switch (gesture.phase) {
    case 'idle':
      if (!finger) return { gesture };
      return { gesture: contacts.length > 1 ? pinching(contacts, stage) : pressing(finger, stage) };
    case 'pressing': {
      const isPull = isOnKnob(gesture, stage);
      if (!finger) return ending(contacts, isPull ? undefined : { kind: 'tap', point: onPage(gesture.from) });
      if (contacts.length > 1) return { gesture: pinching(contacts, stage) };
      if (distance(gesture.from, finger) < (isPull ? HANDLE_SLOP : SLOP[finger.kind])) return { gesture };
      return selectTool(dragging(gesture, stage), contacts, stage);
    }
    case 'holding':
      return holdTurn(gesture, contacts, stage);
    case 'stretching': {
      if (!finger) return ending(contacts, { kind: 'stretch', element: gesture.shown });
      const shown = stretched(gesture.element, gesture.side, onPage(gesture.from), onPage(finger));
      return { gesture: { ...gesture, shown } };
    }
    case 'boxing':
      if (!finger) return ending(contacts, { kind: 'box', box: gesture.box });
      if (contacts.length > 1) return { gesture: pinching(contacts, stage) };
      return { gesture: { ...gesture, box: boxAround([onPage(gesture.from), onPage(finger)]) } };
    case 'viewing':
      return viewTurn(gesture, contacts);
    default:
      return ending(contacts);
  }
};
