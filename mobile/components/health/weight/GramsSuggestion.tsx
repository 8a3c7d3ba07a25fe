import { isWeightImplausible } from '@pawmanac/core/health/measurementRules';
import type { Species } from '@pawmanac/core/pets/options';
import { convertWeight, type WeightUnit } from '@pawmanac/core/units/convert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '@/lib/format';
import { parseNumberField } from '@/lib/forms/numberField';
import { Banner } from '../../ui/Banner';

interface GramsSuggestionProps {
  text: string;
  unit: WeightUnit;
  species: Species;
  onAccept: () => void;
}

/** Shown when `text` is an impossible weight in `unit`. */
export function GramsSuggestion({ text, unit, species, onAccept }: GramsSuggestionProps): ReactNode {
  const { t } = useTranslation();
  const value = parseNumberField(text);
  if (!value || unit === 'g' || !isWeightImplausible(convertWeight(value, unit, 'kg'), species)) return null;
  return (
    <Banner
      tone="warning"
      message={t('measurements.gramsSuggestion', { weight: formatQuantity({ value, unit: 'g' }) })}
      action={{ label: t('measurements.useGrams'), onPress: onAccept }}
    />
  );
}
