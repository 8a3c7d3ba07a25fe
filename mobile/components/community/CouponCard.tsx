import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyles } from '@/hooks/useTheme';
import { formatRelativeDay } from '@/lib/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface CouponCardProps {
  coupon: CatalogItem<'coupons'>;
  today: string;
}

export function CouponCard({ coupon: { title, code, validTo }, today }: CouponCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showToast } = useOverlays();

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    showToast({
      message: t(isCopied ? 'community.coupons.copied' : 'community.coupons.copyFailed'),
      isError: !isCopied,
    });
  }

  return (
    <Card>
      <Row gap={ROW_GAP}>
        <IconBadge icon="ticket-percent" tone="food" size={44} />
        <Column gap={0} isFlexible>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="caption" color={validTo === today ? 'error' : 'muted'}>
            {t('community.coupons.lastDay', { date: formatRelativeDay(validTo, today) })}
          </Typography>
        </Column>
      </Row>
      <Row style={styles.codeFrame}>
        <Typography variant="strong" color="heading" selectable style={styles.code}>
          {code}
        </Typography>
        <Button
          icon="copy-outline"
          label={t('community.coupons.copy')}
          accessibilityLabel={t('community.coupons.copyNamed', { code })}
          onPress={() => void copyCode()}
          isCompact
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  codeFrame: {
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
  code: { flex: 1, letterSpacing: 1 },
}));
