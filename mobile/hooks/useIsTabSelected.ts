import { useNavigationState, useRoute } from '@react-navigation/native';

/** Unlike `useIsFocused`, stays true while another screen covers the enclosing tab. */
export function useIsTabSelected(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
