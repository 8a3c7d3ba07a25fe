/** iOS and Android move the focus of a hardware keyboard themselves. */
export function listenForToastKey(): () => void {
  return () => undefined;
}
