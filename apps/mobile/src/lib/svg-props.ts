export interface SvgNode {
  setNativeProps(props: object): void;
}

/** Changes a react-native-svg element at once, without a render. */
export const setSvgProps = (node: SvgNode | null, props: object): void => node?.setNativeProps(props);
