import { rawTargetsFormDefinition } from '@pawmanac/core/kitchen/forms';
import { DEFAULT_RAW_TARGETS, RAW_PARTS } from '@pawmanac/core/kitchen/shares';
import { buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { formatNumberField, parseNumberField } from '@/lib/forms/numberField';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField } from '../../sheets/TextField';
import { Typography } from '../../ui/Typography';

export function RawTargetsSheet({ recipe }: SheetProps['rawTargets']): ReactNode {
  const { t } = useTranslation();
  const { saveWrites } = useWrites();
  const targets = recipe.rawTargets ?? DEFAULT_RAW_TARGETS;
  const form = useSheetForm({
    draftKey: `rawTargets/${recipe.id}`,
    defaultValues: Object.fromEntries(RAW_PARTS.map((part) => [part, formatNumberField(targets[part])])),
    definition: rawTargetsFormDefinition,
    toInput: (values) =>
      Object.fromEntries(Object.entries(values).map(([part, text]) => [part, parseNumberField(text)])),
    onSubmit: (rawTargets) => saveWrites([buildEdit(recipe, { rawTargets })]),
  });
  return (
    <FormSheet form={form} icon="target" title={t('kitchen.shares.editTargets')}>
      <FieldPair>
        {RAW_PARTS.map((part) => (
          <NumberField
            key={part}
            control={form.control}
            name={part}
            label={t(`kitchen.shares.parts.${part}`)}
            unit="%"
          />
        ))}
      </FieldPair>
      <Typography variant="caption" color="muted">
        {t('kitchen.shares.targetsHint')}
      </Typography>
    </FormSheet>
  );
}
