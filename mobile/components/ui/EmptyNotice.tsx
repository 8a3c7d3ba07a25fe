import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/tokens';
import type { SubjectIconName } from '@/lib/icons';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Typography } from './Typography';

interface EmptyNoticeProps {
  icon: SubjectIconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** In a shorter window, the full-size notice puts its action under the tab bar or a floating button. */
const MIN_WINDOW_HEIGHT_FOR_FULL_SIZE = 640;

export function EmptyNotice({ icon, title, message, action }: EmptyNoticeProps): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_FULL_SIZE;
  return (
    <Column
      align="center"
      gap={isCompact ? SPACING.sm : SPACING.md}
      style={[styles.notice, isCompact && styles.compact]}
    >
      <IconBadge icon={icon} size={isCompact ? 48 : 80} isRound />
      <Column gap={SPACING.xs}>
        <Typography role="heading" variant="heading" color="heading" isCentered>
          {title}
        </Typography>
        <Typography color="muted" isCentered>
          {message}
        </Typography>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg },
  compact: { paddingVertical: SPACING.sm },
  action: { minWidth: 180 },
});
