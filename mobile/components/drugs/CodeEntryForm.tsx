import { defineInput } from '@pawmanac/core/entities/definition';
import { LIMITS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { Field } from '../sheets/Field';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';

const definition = defineInput({
  schema: z.object({ code: z.string().trim().min(1).max(LIMITS.drugCodeLength) }),
});

interface CodeEntryFormProps {
  onSubmit: (code: string) => void;
  /** Defined while a result is shown instead of the camera. */
  onScanAgain: (() => void) | undefined;
}

export function CodeEntryForm({ onSubmit, onScanAgain }: CodeEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, submit, reset } = useValidatedForm({
    defaultValues: { code: '' },
    definition,
    async onSubmit({ code }) {
      Keyboard.dismiss();
      onSubmit(code);
    },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const label = t('drugs.entry.label');

  function scanAgain(): void {
    reset();
    onScanAgain?.();
  }

  return (
    <Field label={label} error={error?.message}>
      <Row>
        {onScanAgain && (
          <RoundButton icon="camera-outline" label={t('drugs.scanAgain')} onPress={scanAgain} />
        )}
        <Column isFlexible>
          <Input
            label={label}
            placeholder={t('drugs.entry.placeholder')}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={submit}
            hasError={Boolean(error)}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </Column>
        <Button label={t('drugs.entry.submit')} onPress={submit} isCompact />
      </Row>
    </Field>
  );
}
