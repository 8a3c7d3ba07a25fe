import type Ionicons from '@expo/vector-icons/Ionicons';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Ionicons, for controls. */
export type ControlIconName = keyof typeof Ionicons.glyphMap;
/** MaterialCommunityIcons, for subjects. */
export type SubjectIconName = keyof typeof MaterialCommunityIcons.glyphMap;
