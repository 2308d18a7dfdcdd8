import type { Side } from '@/components/add-page/landing';

/** The sheet that is open over a journal, and the pages that it concerns. */
export type PageTask =
  | { kind: 'add'; side: Side; pageIndex: number }
  | { kind: 'go-to' }
  | { kind: 'options' | 'move-to' | 'copy' | 'move' | 'export' | 'template'; pageIds: readonly string[] };

export type StartTask = (task: PageTask) => void;
