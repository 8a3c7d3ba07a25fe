import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { PlainTextProps } from './contract';

/** A `Text` without events, a ref or nested `Text`. */
export const PlainText: ComponentType<PlainTextProps> = Text;
