import type { Role } from 'react-native';

/** iOS and Android activate a focused control with the Space key, whatever its role. */
export function getSpaceKeyProps(_role: Role): object {
  return {};
}
