import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const SPACE_KEY_ROLES: readonly Role[] = ['checkbox', 'radio', 'switch', 'tab'];

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  // The default action scrolls the page.
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web's `Pressable` handles the Space key only for the button role. */
export function getSpaceKeyProps(role: Role): object {
  return SPACE_KEY_ROLES.includes(role) ? { onKeyDown: clickOnSpace } : {};
}
