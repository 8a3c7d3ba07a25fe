import { COUNT_DURATIONS_MS } from '@pawmanac/core/health/tapCounter';
import { SECOND_MS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useTapCounter } from '@/hooks/health/useTapCounter';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { SheetProps } from '@/lib/features';
import { formatNumber, formatQuantity } from '@/lib/format';
import { Sheet } from '../../sheets/Sheet';
import { Button } from '../../ui/Button';
import { SubjectIcon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

const TARGET_SIZE = 208;
const RING_WIDTH = 10;
const RING_CENTER = TARGET_SIZE / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ProgressRing({ progress }: { progress: number }): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={TARGET_SIZE} height={TARGET_SIZE}>
        <Circle
          cx={RING_CENTER}
          cy={RING_CENTER}
          r={RING_RADIUS}
          fill="none"
          stroke={useTheme().tones.measure.foreground}
          strokeWidth={RING_WIDTH}
          strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
        />
      </Svg>
    </View>
  );
}

function getCountStatus(tapCount: number, progress: number): 'idle' | 'counting' | 'complete' {
  if (tapCount === 0) return 'idle';
  return progress < 1 ? 'counting' : 'complete';
}

export function TapCounterSheet(props: SheetProps['tapCounter']): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, tapCount, progress, ratePerMinute, countTap, resetCount, saveRecord } = useTapCounter(props);
  const { vital } = props;

  const actions = (
    <Row>
      <Button
        variant="neutral"
        label={t('form.startOver')}
        onPress={resetCount}
        isDisabled={tapCount === 0}
        isFlexible
      />
      <Button
        label={t('actions.save')}
        onPress={() => void saveRecord()}
        isDisabled={ratePerMinute === undefined}
        isFlexible
      />
    </Row>
  );

  return (
    <Sheet icon={type.icon} title={t(`vitals.counter.${vital}.title`)} footer={actions}>
      <Typography color="muted" isCentered>
        {t(`vitals.counter.${vital}.instructions`, { seconds: COUNT_DURATIONS_MS[vital] / SECOND_MS })}
      </Typography>
      <Touchable label={t(`vitals.counter.${vital}.tap`)} onPress={countTap} style={styles.target}>
        <ProgressRing progress={progress} />
        <SubjectIcon name={progress < 1 ? type.icon : 'check-circle'} tone="measure" size={64} />
        <Typography variant="display" tone="measure">
          {formatNumber(tapCount)}
        </Typography>
      </Touchable>
      <Column gap={SPACING.xxs}>
        <Typography variant="title" color="heading" isCentered>
          {ratePerMinute === undefined
            ? t('vitals.counter.noRate', { unit: type.defaultUnit })
            : formatQuantity({ value: ratePerMinute, unit: type.defaultUnit })}
        </Typography>
        <Typography aria-live="polite" variant="caption" color="muted" isCentered>
          {t(`vitals.counter.statuses.${getCountStatus(tapCount, progress)}`)}
        </Typography>
      </Column>
    </Sheet>
  );
}

const useStyles = createStyles(({ tones }) => ({
  target: {
    alignSelf: 'center',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: tones.measure.background,
    userSelect: 'none',
  },
}));
