export const LIST_CELL_PROPS: object = {};

/** iOS and Android move the focus of a hardware keyboard themselves. */
export function listenForListKeys(): () => void {
  return () => undefined;
}
