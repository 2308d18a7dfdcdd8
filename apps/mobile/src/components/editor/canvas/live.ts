import {
  followPose,
  followView,
  NO_GUIDES,
  type Box,
  type Finger,
  type Frame,
  type Grip,
  type Guides,
  type PageView,
  type Pose,
  type Stretch,
} from '@junk-journal/canvas';
import type { Placement } from '@junk-journal/records';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

export interface FrameLook {
  handles: boolean;
  locked: boolean;
  stretch: Stretch;
}

const BARE_FRAME: FrameLook = { handles: false, locked: false, stretch: 'none' };

/** All that moves during a gesture. It is shared with the UI thread, and React never renders for it. */
export interface Live {
  view: SharedValue<PageView>;
  fingers: SharedValue<readonly Finger[]>;
  grip: SharedValue<Grip | null>;
  /** Where elements are now, which can be ahead of where they were painted. */
  placements: SharedValue<Record<string, Placement | undefined>>;
  frame: SharedValue<Frame | null>;
  frameLook: SharedValue<FrameLook>;
  guides: SharedValue<Guides>;
  /** The box being dragged out around things. */
  box: SharedValue<Box | null>;
}

export const createLive = (view: PageView): Live => ({
  view: makeMutable(view),
  fingers: makeMutable<readonly Finger[]>([]),
  grip: makeMutable<Grip | null>(null),
  placements: makeMutable({}),
  frame: makeMutable<Frame | null>(null),
  frameLook: makeMutable(BARE_FRAME),
  guides: makeMutable(NO_GUIDES),
  box: makeMutable<Box | null>(null),
});

function showPose(live: Live, { frame, members, guides }: Pose): void {
  'worklet';
  live.placements.set(Object.fromEntries(members.map(({ id, placement }) => [id, placement])));
  live.frame.set(frame);
  const shown = live.guides.get();
  if (shown.x !== guides.x || shown.y !== guides.y || shown.angle !== guides.angle) live.guides.set(guides);
}

/** Moves whatever is gripped to where the fingers now are. */
export function followFingers(live: Live): void {
  'worklet';
  const grip = live.grip.get();
  if (grip?.kind === 'view') {
    const view = followView(grip, live.fingers.get());
    if (view) live.view.set(view);
  } else if (grip) {
    const pose = followPose(grip, live.fingers.get());
    if (pose) showPose(live, pose);
  }
}
