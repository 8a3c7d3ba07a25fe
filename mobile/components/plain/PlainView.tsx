import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { PlainViewProps } from './contract';

/** A `View` without events or a ref, for parts that render many at a time. */
export const PlainView: ComponentType<PlainViewProps> = View;
