import type { DateField, Grid, ShapeType, TextPayload } from '@junk-journal/records';
import { cells, inset, placed, shape, type Piece, type Pieces, type Rect, type ShapeLook } from './pieces';
import type { Theme } from './themes';

/** Left, top and width. A text is as tall as its lines. */
export type Line = readonly [number, number, number];

type Lettering = Partial<Omit<TextPayload, 'width' | 'height'>> & { lines?: number; turn?: number };
type GridLook = Partial<Grid> &
  Pick<ShapeLook, 'fill' | 'borderWidth' | 'borderColour'> & { labelSize?: number };

const LINE_HEIGHT = 1.3;
const HAND_SIZE = 40;
const HEADING_ROOM = 52;

export const CENTRED = { align: 'center' } as const;
export const RIGHT = { align: 'right' } as const;

/** Lettering that shows a date instead of fixed words. */
export const on = (format: DateField['format'], from: DateField['from'] = 'date', offset = 0): DateField => ({
  format,
  from,
  offset,
});

/** The blocks that templates are built from, in one theme's colours and fonts. */
export function kitFor(theme: Theme) {
  function text(
    words: string | DateField,
    [left, top, width]: Line,
    { lines = 1, turn, ...look }: Lettering = {},
  ): Piece {
    const size = look.size ?? 32;
    const height = Math.ceil(size * (LINE_HEIGHT * lines + (look.backing ? 0.32 : 0))) + lines;
    const wording = typeof words === 'string' ? { text: words } : { text: '', dateField: words };
    const base = {
      font: theme.heading,
      colour: theme.ink,
      align: 'left',
      hugsText: false,
      backing: null,
    } as const;
    return placed(
      { kind: 'text', payload: { ...base, ...wording, ...look, size, width, height } },
      [left, top, width, height],
      turn,
    );
  }

  const title: typeof text = (words, line, look) =>
    text(words, line, { font: theme.display, size: 88, ...look });
  const label: typeof text = (words, line, look) => text(words, line, { colour: theme.accent, ...look });
  const prompt = (hint: string, line: Line, look?: Lettering) =>
    text('', line, { font: theme.hand, size: HAND_SIZE, prompt: hint, ...look });

  function grid(rect: Rect, columns: number, rows: number, look: GridLook = {}): Piece {
    const { fill = null, borderWidth = 2, borderColour = theme.line, labelSize = 26, ...given } = look;
    const labelStyle = {
      font: theme.figures ?? theme.heading,
      size: labelSize,
      colour: theme.ink,
      corner: false,
    };
    return shape('grid', rect, {
      fill,
      borderWidth,
      borderColour,
      grid: {
        rows,
        columns,
        cell: 'box',
        gap: 0,
        mark: null,
        markColour: theme.accent,
        labelStyle,
        ...given,
      },
    });
  }

  /** Words in equal cells with no lines: a table's heads, or a column of hours. */
  const captions = (rect: Rect, columns: number, rows: number, look: GridLook) =>
    grid(rect, columns, rows, { cell: 'none', ...look });
  const dots = (rect: Rect, columns: number, rows: number, look?: GridLook) =>
    grid(rect, columns, rows, { cell: 'circle', gap: 10, mark: 'fill', borderColour: theme.accent, ...look });
  const rule = ([left, top, width]: Line, look?: ShapeLook) =>
    shape('line', [left, top - 4, width, 8], { borderColour: theme.line, borderWidth: 2, ...look });
  const panel = (rect: Rect, type: ShapeType = 'rectangle', look?: ShapeLook) =>
    shape(type, rect, { fill: theme.tint, ...look });
  const outline = (rect: Rect, type: ShapeType = 'rectangle') =>
    shape(type, rect, { borderColour: theme.line, borderWidth: 3 });

  /** Ruled lines, with one prompt whose lines fall on them. */
  function lines(hint: string, [left, top, width, height]: Rect): Pieces {
    const count = Math.floor(height / (HAND_SIZE * LINE_HEIGHT));
    return [
      grid([left, top, width, count * HAND_SIZE * LINE_HEIGHT], 1, count, { cell: 'underline' }),
      prompt(hint, [left, top, width], { lines: count }),
    ];
  }

  /** Ruled rows with a prompt on each. */
  function rows(hint: string, rect: Rect, count: number): Pieces {
    const size = Math.min(HAND_SIZE, Math.floor(rect[3] / count / LINE_HEIGHT) - 1);
    return [
      grid(rect, 1, count, { cell: 'underline' }),
      cells(rect, 1, count).map(([left, top, width, height], row) =>
        prompt(row === 0 ? hint : '…', [left + 6, top + height - size * LINE_HEIGHT - 1, width - 6], {
          size,
        }),
      ),
    ];
  }

  function checklist(
    hint: string,
    [left, top, width, height]: Rect,
    count: number,
    cell: Grid['cell'] = 'box',
  ): Pieces {
    const side = Math.min(40, (height / count) * 0.62);
    const gap = height / count - side;
    return [
      grid([left, top + gap - 8, side, height - gap], 1, count, {
        cell,
        gap,
        mark: 'tick',
        borderColour: theme.accent,
      }),
      rows(hint, [left + side + 16, top, width - side - 16, height], count),
    ];
  }

  /** A heading, with `content` in the room under it. */
  const section = (heading: string | DateField, rect: Rect, content: (room: Rect) => Pieces): Pieces => [
    label(heading, [rect[0], rect[1], rect[2]]),
    content(inset(rect, 0, HEADING_ROOM)),
  ];
  const notes = (heading: string, hint: string, rect: Rect) =>
    section(heading, rect, (room) => lines(hint, room));
  const tasks = (heading: string, hint: string, rect: Rect, count: number) =>
    section(heading, rect, (room) => checklist(hint, room, count));
  const entry = (heading: string, hint: string, [left, top, width]: Line) =>
    section(heading, [left, top, width, 110], (room) => rows(hint, room, 1));
  const rating = ([left, top, width]: Line) => dots([left, top, width, (width - 40) / 5], 5, 1);

  /** A tinted panel with a heading and room to write. */
  const card = (heading: string, hint: string, rect: Rect): Pieces => [
    panel(rect),
    notes(heading, hint, inset(rect, 24)),
  ];

  /** The month's days under the names of the weekdays. */
  function month(rect: Rect, look: GridLook = {}, names: Grid['calendar'] = 'weekdays'): Pieces {
    const { labelSize = 26, gap = 0 } = look;
    const head = labelSize * 2;
    return [
      captions([rect[0], rect[1], rect[2], head], 7, 1, {
        calendar: names,
        gap,
        labelStyle: { font: theme.heading, size: labelSize, colour: theme.accent, corner: false },
      }),
      grid(inset(rect, 0, head), 7, 5, { calendar: 'month', ...look }),
    ];
  }
  const smallMonth = (rect: Rect, monthsAhead = 0) =>
    month(rect, { cell: 'none', labelSize: 22, monthsAhead }, 'weekday-initials');
  const inCorners = { labelStyle: { font: theme.heading, size: 26, colour: theme.ink, corner: true } };

  return {
    ...theme,
    text,
    title,
    label,
    prompt,
    grid,
    captions,
    dots,
    rule,
    panel,
    outline,
    lines,
    rows,
    checklist,
    section,
    notes,
    tasks,
    entry,
    rating,
    card,
    month,
    smallMonth,
    inCorners,
  };
}

export type Kit = ReturnType<typeof kitFor>;
