import type { Background, Brush } from '@junk-journal/records';
import type { Ref } from 'react';
import type { Live } from './live';
import type { Scene } from './scene-painter';
import type { TraceHandle } from './traces';

export interface LayerStackProps {
  ref: Ref<TraceHandle>;
  scene: Scene;
  background: Background;
  brush: Brush;
  live: Live;
}
