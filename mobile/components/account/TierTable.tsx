import { LIMITS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { ControlIcon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

const TIER_FEATURES = [
  { name: 'pets', free: LIMITS.freePets, premium: LIMITS.visiblePets },
  { name: 'video', free: false, premium: true },
  { name: 'diary', free: true, premium: true },
  { name: 'sharing', free: true, premium: true },
  { name: 'offline', free: true, premium: true },
] as const;

function TierCell({ tier, value }: { tier: string; value: number | boolean }): ReactNode {
  const { t } = useTranslation();
  const description =
    typeof value === 'number' ? value : t(value ? 'paywall.included' : 'paywall.notIncluded');
  return (
    <View accessible role="img" aria-label={`${tier}: ${description}`} style={styles.cell}>
      {typeof value === 'number' ? (
        <Typography variant="strong">{value}</Typography>
      ) : (
        <ControlIcon
          name={value ? 'checkmark-circle' : 'remove'}
          tone={value ? 'brand' : 'neutral'}
          size={22}
        />
      )}
    </View>
  );
}

export function TierTable(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={0}>
        <Column isFlexible />
        <Typography variant="label" color="muted" isCentered style={styles.cell}>
          {t('paywall.free')}
        </Typography>
        <Typography variant="label" tone="food" isCentered style={styles.cell}>
          {t('paywall.title')}
        </Typography>
      </Row>
      {TIER_FEATURES.map(({ name, free, premium }) => (
        <Row key={name} gap={0}>
          <Column isFlexible>
            <Typography>{t(`paywall.features.${name}`)}</Typography>
          </Column>
          <TierCell tier={t('paywall.free')} value={free} />
          <TierCell tier={t('paywall.title')} value={premium} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { width: '22%', alignItems: 'center' } });
