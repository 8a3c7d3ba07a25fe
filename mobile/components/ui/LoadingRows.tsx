import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Layout';

export function LoadingRows({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('labels.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap={ROW_GAP}>
            <View style={styles.badge} />
            <Column gap={SPACING.sm} isFlexible>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: { width: 44, height: 44, borderRadius: RADIUS.md, backgroundColor: colors.track },
  line: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  shortLine: { width: '50%' },
}));
