function focusToastAction(event: KeyboardEvent): void {
  if (!event.altKey || event.code !== 'KeyT') return;
  const action = document.querySelector<HTMLElement>('#toast [role="button"]');
  if (!action) return;
  event.preventDefault();
  action.focus();
}

/** A toast is last in the tab order, so Alt+T moves to its action. Returns the function that stops listening. */
export function listenForToastKey(): () => void {
  document.addEventListener('keydown', focusToastAction, { capture: true });
  return () => document.removeEventListener('keydown', focusToastAction, { capture: true });
}
