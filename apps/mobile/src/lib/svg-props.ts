import type { Matrix } from '@junk-journal/canvas';

export interface SvgNode {
  setNativeProps(props: object): void;
}

/** Changes a react-native-svg element at once, without a render. */
export const setSvgProps = (node: SvgNode | null, props: object): void => node?.setNativeProps(props);

/** The native view takes a matrix. A `transform` in words would reach it as it is, and Android's expects a list. */
export const setSvgMatrix = (node: SvgNode | null, matrix: Matrix): void => setSvgProps(node, { matrix });
