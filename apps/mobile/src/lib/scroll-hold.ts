/** On a phone, an active gesture already takes its touch away from the scroll view. */
export const holdScrollingWhile: (isHeld: () => boolean) => () => void = () => () => {};
