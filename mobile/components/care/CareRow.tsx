import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { MIN_TOUCH_SIZE, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/format';
import type { SubjectIconName } from '@/lib/icons';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface CareRowProps {
  icon: SubjectIconName;
  tone: Tone;
  title: string;
  caption: string;
  /** Lines under the caption. They sit outside the button, so that a screen reader reaches them. */
  status?: ReactNode;
  onPress: () => void;
  /** Controls at the end of the row. They move below it when the title would be squeezed. */
  children?: ReactNode;
}

const BADGE_SIZE = 40;

/** In a narrower window, or with larger text, the title needs the badge's space. */
const MIN_WINDOW_WIDTH_FOR_BADGE = 350;
/** In a narrower window, a title or caption past these lengths would be truncated beside the controls. */
const MIN_WINDOW_WIDTH_FOR_LONG_TEXT = 480;
const MAX_SHORT_TITLE_LENGTH = 32;
const MAX_SHORT_CAPTION_LENGTH = 56;

export function CareRow({ icon, tone, title, caption, status, onPress, children }: CareRowProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width / fontScale >= MIN_WINDOW_WIDTH_FOR_BADGE;
  const hasLongText = title.length > MAX_SHORT_TITLE_LENGTH || caption.length > MAX_SHORT_CAPTION_LENGTH;
  const areControlsBelow = hasLongText && width / fontScale < MIN_WINDOW_WIDTH_FOR_LONG_TEXT;
  const controls = children ? (
    <Row gap={SPACING.xs} style={styles.controls}>
      {children}
    </Row>
  ) : null;
  return (
    <View testID="care-row" style={styles.row}>
      <Row gap={SPACING.xs} isWrapping>
        <Touchable label={joinDetails([title, caption])} onPress={onPress} style={styles.summary}>
          {hasBadge && <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />}
          <Column gap={0} isFlexible>
            <Typography variant="strong" numberOfLines={2}>
              {title}
            </Typography>
            <Typography variant="caption" color="muted" numberOfLines={3}>
              {caption}
            </Typography>
          </Column>
        </Touchable>
        {!areControlsBelow && controls}
      </Row>
      <Row gap={SPACING.xs} style={hasBadge && styles.indented}>
        <Column gap={0} isFlexible>
          {status}
        </Column>
        {areControlsBelow && controls}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: {
    paddingHorizontal: ROW_GAP,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 132,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
  },
  controls: { marginLeft: 'auto' },
  indented: { marginLeft: BADGE_SIZE + ROW_GAP },
}));
