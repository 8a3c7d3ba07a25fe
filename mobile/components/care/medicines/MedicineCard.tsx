import { findLastDose } from '@pawmanac/core/care/doses';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useSupply } from '@/hooks/care/useDoseStatus';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { describeSchedule, formatDayAndTime } from '@/lib/care/display';
import { formatNumber, formatQuantity } from '@/lib/format';
import { HeroCard, HeroTile } from '../../ui/HeroCard';
import { Column, Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';

export function MedicineCard({ medicine }: { medicine: Entity<'medicine'> }): ReactNode {
  const { name, dose, instructions, minGapHours } = medicine;
  const { t } = useTranslation();
  const today = useToday();
  const supply = useSupply(medicine);
  const lastDose = findLastDose(medicine, useEntities('completion', medicine.space));
  return (
    <HeroCard>
      <Column gap={SPACING.xs}>
        <Typography variant="title" color="onHero">
          {dose || name}
        </Typography>
        <Typography color="onHero">{describeSchedule(medicine)}</Typography>
        {instructions ? (
          <Typography color="onHero" selectable>
            {instructions}
          </Typography>
        ) : null}
      </Column>
      <Row align="stretch">
        <HeroTile
          label={t('medicines.lastDose')}
          value={lastDose ? formatDayAndTime(lastDose.at, today) : t('medicines.noneLogged')}
        />
        {minGapHours !== null && (
          <HeroTile
            label={t('medicines.gap')}
            value={formatQuantity({ value: minGapHours, unit: t('medicines.hourUnit') })}
          />
        )}
        {supply && <HeroTile label={t('medicines.supply')} value={formatNumber(supply.remainingDoseCount)} />}
      </Row>
    </HeroCard>
  );
}
