import { UNIT_OPTIONS } from '@pawmanac/core/units/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useUnits } from '@/hooks/useUnits';
import { Field, FieldPair } from '../sheets/Field';
import { Card } from '../ui/Card';
import { Segments } from '../ui/Segments';

const UNIT_SETTING_PAIRS = [
  ['weightUnit', 'lengthUnit'],
  ['temperatureUnit', 'glucoseUnit'],
] as const;

export function UnitsSection(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const updateSettings = useUpdateSettings();
  return (
    <Card>
      {UNIT_SETTING_PAIRS.map((settings) => (
        <FieldPair key={settings[0]}>
          {settings.map((setting) => (
            <Field key={setting} label={t(`unitSettings.${setting}`)}>
              <Segments
                label={t(`unitSettings.${setting}`)}
                options={UNIT_OPTIONS[setting].map((unit) => ({ value: unit, label: unit }))}
                value={units[setting]}
                onChange={(unit) => updateSettings({ [setting]: unit })}
              />
            </Field>
          ))}
        </FieldPair>
      ))}
    </Card>
  );
}
