import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** True from the first time that the enclosing screen has the navigation focus. */
export function useWasFocused(): boolean {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused;
}
