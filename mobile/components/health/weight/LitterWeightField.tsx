import { calculateDailyGainKg } from '@pawmanac/core/health/dailyGain';
import type { ReactNode, Ref } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import type { LitterMember } from '@/hooks/health/useLitter';
import { useToday } from '@/hooks/useClock';
import { useUnits } from '@/hooks/useUnits';
import { describeWeighing } from '@/lib/health/display';
import type { LitterFormValues } from '@/lib/health/litterForm';
import { parseWeightKg } from '@/lib/health/measurementForm';
import { Input } from '../../ui/Input';
import { Column, Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';
import { DailyGainTag } from './DailyGainTag';
import { GramsSuggestion } from './GramsSuggestion';

interface LitterWeightFieldProps {
  control: Control<LitterFormValues>;
  member: LitterMember;
  inputRef: Ref<TextInput>;
  /** Undefined for the last field. */
  onNext: (() => void) | undefined;
  onSwitchToGrams: () => void;
}

export function LitterWeightField({
  control,
  member,
  inputRef,
  onNext,
  onSwitchToGrams,
}: LitterWeightFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const units = useUnits();
  const { pet, measurements, latestWeighing } = member;
  const {
    field: { value: text = '', onChange },
    fieldState: { error },
  } = useController({ control, name: `weights.${pet.id}` });
  const [date, time, unit] = useWatch({ control, name: ['date', 'time', 'weightUnit'] });
  const weightKg = parseWeightKg(text, unit);
  const gainKg = weightKg
    ? calculateDailyGainKg({ date, time: time || null, weightKg }, measurements)
    : undefined;

  return (
    <Column gap={SPACING.xs}>
      <Row gap={ROW_GAP} align="flex-start">
        <Column gap={0} isFlexible>
          <Typography variant="strong" numberOfLines={2}>
            {pet.name}
          </Typography>
          <Row gap={SPACING.xs} isWrapping>
            <Typography variant="caption" color="muted">
              {describeWeighing(latestWeighing, units, today)}
            </Typography>
            {gainKg !== undefined && <DailyGainTag gainKg={gainKg} />}
          </Row>
        </Column>
        <View style={styles.input}>
          <Input
            ref={inputRef}
            label={t('litter.weightOf', { name: pet.name })}
            unit={unit}
            value={text}
            onChangeText={onChange}
            hasError={Boolean(error)}
            inputMode="decimal"
            enterKeyHint={onNext ? 'next' : 'done'}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={onNext}
          />
        </View>
      </Row>
      {error && (
        <Typography role="alert" variant="caption" color="error">
          {error.message}
        </Typography>
      )}
      <GramsSuggestion text={text} unit={unit} species={pet.species} onAccept={onSwitchToGrams} />
    </Column>
  );
}

const styles = StyleSheet.create({ input: { width: 124 } });
