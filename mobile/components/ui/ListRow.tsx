import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/format';
import type { SubjectIconName } from '@/lib/icons';
import { ControlIcon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  caption?: string;
  icon?: SubjectIconName;
  tone?: Tone;
  /** Shown in bold at the end of the row. */
  value?: string;
  onPress?: () => void;
  /** Controls at the end of the row, outside its pressable area. */
  children?: ReactNode;
}

export function ListRow({ title, caption, icon, tone, value, onPress, children }: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Column gap={0} isFlexible>
        <Typography variant="strong" numberOfLines={2}>
          {title}
        </Typography>
        {caption ? (
          <Typography variant="caption" color="muted" numberOfLines={3}>
            {caption}
          </Typography>
        ) : null}
      </Column>
      {value ? <Typography variant="strong">{value}</Typography> : null}
      {onPress && !value && !children && <ControlIcon name="chevron-forward" color="muted" size={18} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={joinDetails([title, caption, value])} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children ? (
        <Row gap={SPACING.xs} style={styles.controls}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingHorizontal: ROW_GAP,
    paddingVertical: 10,
  },
  controls: { paddingRight: ROW_GAP },
}));
