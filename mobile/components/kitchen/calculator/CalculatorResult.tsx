import { calculateDailyGrams, type EnergyNeed, type EnergyNeedResult } from '@pawmanac/core/kitchen/feeding';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatQuantity } from '@/lib/format';
import { formatKcal, formatPortion, NO_VALUE } from '@/lib/kitchen/display';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { HeroCard } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Typography } from '../../ui/Typography';
import { FigureRow } from '../FigureRow';

function ResultFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column gap={0} isFlexible>
      <Typography variant="overline" color="onHero">
        {label}
      </Typography>
      <Typography variant="title" color="onHero">
        {value}
      </Typography>
    </Column>
  );
}

export function CalculatorResult({
  result,
  dailyGrams,
}: {
  result: EnergyNeedResult;
  dailyGrams: number | undefined;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard aria-live="polite">
      <Row align="flex-start">
        <ResultFigure
          label={t('kitchen.calculator.dailyFood')}
          value={dailyGrams === undefined ? NO_VALUE : formatPortion(dailyGrams)}
        />
        <ResultFigure
          label={t('kitchen.calculator.dailyEnergy')}
          value={result.ok ? formatKcal(result.need.dailyKcal) : NO_VALUE}
        />
      </Row>
    </HeroCard>
  );
}

export function MissingResultNotice({ result }: { result: EnergyNeedResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      message={
        result.ok ? t('kitchen.calculator.needsEnergy') : t(`kitchen.calculator.problems.${result.problem}`)
      }
    />
  );
}

interface WorkingSectionProps {
  need: EnergyNeed;
  weightKg: number;
  kcalPer100g: number | undefined;
}

export function WorkingSection({ need, weightKg, kcalPer100g }: WorkingSectionProps): ReactNode {
  const { t } = useTranslation();
  const restingKcal = formatQuantity({ value: need.restingKcal, unit: 'kcal' }, 1);
  const dailyKcal = formatQuantity({ value: need.dailyKcal, unit: 'kcal' }, 1);
  return (
    <Section title={t('kitchen.calculator.working')}>
      <Card>
        <FigureRow
          label={t('kitchen.calculator.restingEnergy')}
          caption={`70 × (${formatNumber(weightKg, 3)} kg)^${formatNumber(0.75)}`}
          value={restingKcal}
        />
        <FigureRow
          label={t('kitchen.calculator.dailyEnergy')}
          caption={`${restingKcal} × ${formatNumber(need.factor)}`}
          value={dailyKcal}
        />
        {kcalPer100g !== undefined && (
          <FigureRow
            label={t('kitchen.calculator.dailyFood')}
            caption={`${dailyKcal} ÷ ${formatNumber(kcalPer100g, 1)} kcal × 100 g`}
            value={formatQuantity({ value: calculateDailyGrams(need.dailyKcal, kcalPer100g), unit: 'g' }, 1)}
          />
        )}
      </Card>
      <Typography variant="caption" color="muted">
        {t('kitchen.calculator.advice')}
      </Typography>
    </Section>
  );
}
