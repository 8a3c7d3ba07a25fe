import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useLitter } from '@/hooks/health/useLitter';
import { useLitterForm } from '@/hooks/health/useLitterForm';
import { DateField } from '../../sheets/DateField';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { LitterWeightField } from './LitterWeightField';
import { WeightUnitField } from './WeightUnitField';

export function LitterSheet(): ReactNode {
  const { t } = useTranslation();
  const members = useLitter();
  const form = useLitterForm(members);
  const { control } = form;
  const inputs = useRef<(TextInput | null)[]>([]);

  function switchToGrams(): void {
    // Unlike setValue, reset also clears the weights' errors.
    form.reset({ ...form.getValues(), weightUnit: 'g' });
  }

  return (
    <FormSheet form={form} icon="scale" title={t('litter.start')}>
      <WeightUnitField control={control} name="weightUnit" />
      {members.map((member, index) => (
        <LitterWeightField
          key={member.pet.id}
          control={control}
          member={member}
          inputRef={(input) => {
            inputs.current[index] = input;
          }}
          onNext={index < members.length - 1 ? () => inputs.current[index + 1]?.focus() : undefined}
          onSwitchToGrams={switchToGrams}
        />
      ))}
      <FieldPair>
        <DateField control={control} name="date" label={t('labels.date')} />
        <DateField control={control} name="time" label={t('labels.time')} mode="time" isOptional />
      </FieldPair>
    </FormSheet>
  );
}
