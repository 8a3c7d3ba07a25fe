import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Pads its bottom by the part that the keyboard covers. Its top must be the top of the window. */
export function KeyboardAvoidingFrame(props: Omit<ViewProps, 'onLayout'>): ReactNode {
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}
