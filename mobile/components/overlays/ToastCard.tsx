import { SECOND_MS } from '@pawmanac/core/limits';
import { memo, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/tokens';
import type { Toast } from '@/hooks/useOverlays';
import { createStyles } from '@/hooks/useTheme';
import { Button } from '../ui/Button';
import { ControlIcon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

const SHORT_DURATION_MS = 2.5 * SECOND_MS;
const LONG_DURATION_MS = 8 * SECOND_MS;

export const ToastCard = memo(function ToastCard({
  toast,
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message, isError, action, icon = isError ? 'alert-circle' : 'checkmark-circle' } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    // Without an action, taps pass through to the header underneath.
    <View style={[styles.anchor, action ? styles.interactive : styles.passive, { top }]}>
      <Row id="toast" role="status" style={styles.card}>
        <ControlIcon name={icon} tone={isError ? 'danger' : 'brand'} size={22} />
        <Column isFlexible>
          <Typography variant="strong">{message}</Typography>
        </Column>
        {action && <Button variant="secondary" label={action.label} onPress={runAction} isCompact />}
      </Row>
    </View>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  anchor: { position: 'absolute', left: 0, right: 0, padding: SPACING.sm },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  card: {
    ...CONTENT_COLUMN,
    minHeight: 60,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));
