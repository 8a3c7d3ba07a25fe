import { PRICE_UNITS } from '@pawmanac/core/kitchen/options';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { LENGTH_FIELDS } from '@pawmanac/core/spreadsheets/fields';
import { UNIT_OPTIONS } from '@pawmanac/core/units/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { MappingCard, MappingRow } from './MappingRow';
import type { PlanSectionProps } from './sectionProps';

const UNIT_CHOICES = {
  ...UNIT_OPTIONS,
  weightUnit: [...UNIT_OPTIONS.weightUnit, 'g'],
  priceUnit: PRICE_UNITS,
};

type UnitKey = keyof typeof UNIT_CHOICES;

function listRelevantUnitKeys({ plan, options: { columns } }: PlanSectionProps): UnitKey[] {
  const typeIds = plan.nameMatches.recordType.map(({ value }) => value);
  const unitKeys: UnitKey[] = [];
  if (columns.price !== undefined) unitKeys.push('priceUnit');
  if (columns.weight !== undefined) unitKeys.push('weightUnit');
  if (LENGTH_FIELDS.some((field) => columns[field] !== undefined)) unitKeys.push('lengthUnit');
  if (typeIds.includes(BUILT_IN_TYPE_IDS.temperature)) unitKeys.push('temperatureUnit');
  if (typeIds.includes(BUILT_IN_TYPE_IDS.bloodGlucose)) unitKeys.push('glucoseUnit');
  return unitKeys;
}

export function UnitsSection(props: PlanSectionProps): ReactNode {
  const { options, onChange } = props;
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const unitKeys = listRelevantUnitKeys(props);
  const hasCurrency = options.listType === 'expense' || unitKeys.includes('priceUnit');
  if (!hasCurrency && unitKeys.length === 0) return null;

  const getUnitLabel = (unit: string): string => (unit === 'jin' ? t('kitchen.units.jin') : unit);

  function chooseUnit(unitKey: UnitKey): void {
    openSheet('importChoice', {
      title: t(`spreadsheets.units.${unitKey}`),
      options: UNIT_CHOICES[unitKey].map((unit) => ({ value: unit, label: getUnitLabel(unit) })),
      selected: options.units[unitKey],
      onSelect: (unit) => onChange({ units: { ...options.units, [unitKey]: unit } }),
    });
  }

  return (
    <Section title={t('spreadsheets.units.title')}>
      <MappingCard>
        {hasCurrency && (
          <MappingRow
            name={t('spreadsheets.units.currency')}
            value={options.currency}
            onPress={() =>
              openSheet('currency', {
                selected: options.currency,
                onSelect: (currency) => onChange({ currency }),
              })
            }
          />
        )}
        {unitKeys.map((unitKey) => (
          <MappingRow
            key={unitKey}
            name={t(`spreadsheets.units.${unitKey}`)}
            value={getUnitLabel(options.units[unitKey])}
            onPress={() => chooseUnit(unitKey)}
          />
        ))}
      </MappingCard>
      <Typography variant="caption" color="muted">
        {t('spreadsheets.units.hint')}
      </Typography>
    </Section>
  );
}
