import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

export function EmptyNotice({ icon, title, message, action }: EmptyNoticeProps): ReactNode {
  return (
    <Column align="center" gap={SPACING.md} style={styles.notice}>
      <IconBadge icon={icon} size={80} isRound />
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

const styles = StyleSheet.create({ notice: { padding: SPACING.lg }, action: { minWidth: 180 } });
