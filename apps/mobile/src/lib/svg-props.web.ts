import type { Matrix } from '@junk-journal/canvas';
import type { SvgNode } from './svg-props';

export const setSvgProps = (node: SvgNode | null, props: object): void =>
  node?.setNativeProps({ style: props });

export const setSvgMatrix = (node: SvgNode | null, matrix: Matrix): void =>
  setSvgProps(node, { transform: `matrix(${matrix.join(' ')})` });
