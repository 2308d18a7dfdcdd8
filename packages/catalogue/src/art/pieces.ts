import { milestones } from './families/milestones';
import { papers } from './families/papers';
import { pictureStickers } from './families/picture-stickers';
import { tapes } from './families/tape';
import type { Piece } from './piece';

export const PIECES: readonly Piece[] = [tapes, pictureStickers, milestones, papers].flat();
