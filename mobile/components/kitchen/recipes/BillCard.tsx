import type { Bill } from '@pawmanac/core/kitchen/prices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatBillCost, formatPortion, NO_VALUE } from '@/lib/kitchen/display';
import { HeroCard, HeroTile } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { Typography } from '../../ui/Typography';

interface BillCardProps {
  bill: Bill;
  currency: string;
  servings: number;
  totalGrams: number;
}

export function BillCard({ bill, currency, servings, totalGrams }: BillCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard role="group" aria-label={t('kitchen.bill.batchCost')}>
      <Column gap={0}>
        <Row isWrapping style={styles.heading}>
          <Typography variant="overline" color="onHero">
            {t('kitchen.bill.batchCost')}
          </Typography>
          {bill.missingPriceCount > 0 && (
            <Tag
              icon="pricetag-outline"
              label={t('kitchen.bill.missingPrices', { count: bill.missingPriceCount })}
            />
          )}
        </Row>
        <Typography variant="display" color="onHero">
          {formatBillCost(bill, 'batchCost', currency) ?? NO_VALUE}
        </Typography>
      </Column>
      <Row align="stretch">
        <HeroTile
          label={t('kitchen.bill.perDay')}
          value={formatBillCost(bill, 'dailyCost', currency) ?? NO_VALUE}
        />
        <HeroTile label={t('kitchen.bill.lasts')} value={t('kitchen.days', { count: servings })} />
        <HeroTile label={t('kitchen.bill.dailyFood')} value={formatPortion(totalGrams / servings)} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
