import { Children, type ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

export interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Column gap={SPACING.xs}>
      <Typography variant="label" color="muted">
        {label}
      </Typography>
      {children}
      {error ? (
        <Typography role="alert" variant="caption" color="error">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption" color="muted">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}

/** Short fields side by side. They stack in a narrow sheet, unless `isCompact` says that they fit. */
export function FieldPair({ isCompact, children }: { isCompact?: boolean; children: ReactNode }): ReactNode {
  return (
    <Row gap={ROW_GAP} align="flex-start" isWrapping>
      {Children.map(
        children,
        (child) => child && <View style={[styles.half, isCompact && styles.compact]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  compact: { flexBasis: 120 },
});
