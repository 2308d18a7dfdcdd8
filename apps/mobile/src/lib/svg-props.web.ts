import type { SvgNode } from './svg-props';

export const setSvgProps = (node: SvgNode | null, props: object): void =>
  node?.setNativeProps({ style: props });
