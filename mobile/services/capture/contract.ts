import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Resolves to a local URI of the view as a PNG, at the screen's pixel density. */
export type CaptureView = (view: RefObject<View | null>) => Promise<string>;
