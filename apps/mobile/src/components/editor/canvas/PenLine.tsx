import { plainInkPath, PAGE_BOX, plainInkLook, type InkTrail } from '@junk-journal/canvas';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { setSvgMatrix, setSvgProps } from '@/lib/svg-props';
import { useEditor } from '@/stores/editor';
import type { PenLineHandle } from './traces';

interface PenLineProps {
  ref: Ref<PenLineHandle>;
}

const NO_LINE = 'M0 0';
/** Sealed pieces are dealt out to several paths, a stretch at a time, so that each stays short and quick to change. */
const BODIES = Array.from({ length: 12 }, (_, body) => body);
const PIECES_PER_STRETCH = 8;

const bodyOf = (piece: number) => Math.floor(piece / PIECES_PER_STRETCH) % BODIES.length;

/** The plain line being drawn. Only its tail changes with each point, so a long one costs no more than a short one. */
export function PenLine({ ref }: PenLineProps) {
  const { opacity, ...look } = plainInkLook(useEditor((editor) => editor.brush));
  const page = useRef<G<object>>(null);
  const line = useRef<G<object>>(null);
  const bodies = useRef<(Path | null)[]>([]);
  const tail = useRef<Path>(null);
  const shown = useRef<{ trail: InkTrail | null; sealed: number }>({ trail: null, sealed: 0 });

  useImperativeHandle(ref, () => ({
    show(trail, view) {
      if (!trail && !shown.current.trail) return;
      if (trail && trail !== shown.current.trail) {
        setSvgMatrix(page.current, [view.scale, 0, 0, view.scale, view.x, view.y]);
        setSvgMatrix(line.current, [1, 0, 0, 1, trail.origin.x, trail.origin.y]);
      }
      const pieces = trail?.pieces() ?? [];
      const sealed = pieces.slice(0, -1);
      const firstNew = trail === shown.current.trail ? shown.current.sealed : 0;
      const changed = new Set<number>();
      for (let at = firstNew; at < Math.max(sealed.length, shown.current.sealed); at++)
        changed.add(bodyOf(at));
      for (const body of changed) {
        const d = plainInkPath(sealed.filter((_, at) => bodyOf(at) === body)) || NO_LINE;
        setSvgProps(bodies.current[body] ?? null, { d });
      }
      setSvgProps(tail.current, { d: plainInkPath(pieces.slice(-1)) || NO_LINE });
      shown.current = { trail, sealed: sealed.length };
    },
  }));

  return (
    <View aria-hidden style={styles.sheet}>
      <Svg width="100%" height="100%">
        <Defs>
          <ClipPath id="page-edge">
            <Rect {...PAGE_BOX} />
          </ClipPath>
        </Defs>
        <G ref={page}>
          <G clipPath="url(#page-edge)">
            <G ref={line} opacity={opacity}>
              {BODIES.map((body) => (
                <Path key={body} ref={(path) => void (bodies.current[body] = path)} d={NO_LINE} {...look} />
              ))}
              <Path ref={tail} d={NO_LINE} {...look} />
            </G>
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ sheet: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
