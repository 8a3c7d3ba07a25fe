import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { Decoration } from './Decoration';
import { Gradient } from './Gradient';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

export interface PageHeaderProps {
  title: string;
  leading: ReactNode;
  /** Between `leading` and the title. */
  avatar?: ReactNode;
  /** Tags under the title. */
  details?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({ title, leading, avatar, details, actions }: PageHeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Gradient style={[styles.header, { paddingTop: top }]}>
      <Decoration>
        <View style={[styles.circle, styles.largeCircle]} />
        <View style={[styles.circle, styles.smallCircle]} />
      </Decoration>
      <Row style={styles.content}>
        {leading}
        {avatar}
        <Column gap={SPACING.xxs} isFlexible>
          <Typography role="heading" variant="heading" color="onHero" numberOfLines={2}>
            {title}
          </Typography>
          {details ? (
            <Row gap={SPACING.xs} isWrapping>
              {details}
            </Row>
          ) : null}
        </Column>
        {actions}
      </Row>
    </Gradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  content: { ...CONTENT_COLUMN, minHeight: 76, paddingHorizontal: SPACING.md, paddingVertical: ROW_GAP },
  circle: { position: 'absolute', borderRadius: RADIUS.pill, backgroundColor: colors.heroDecoration },
  largeCircle: { width: 170, height: 170, top: -90, right: -30 },
  smallCircle: { width: 100, height: 100, bottom: -60, left: 40 },
}));
