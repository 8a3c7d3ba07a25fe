import {
  addTap,
  calculateRatePerMinute,
  COUNT_DURATIONS_MS,
  getCountDurationMs,
} from '@pawmanac/core/health/tapCounter';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/lib/features';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { playTapFeedback } from '@/services/haptics/playTapFeedback';
import { useRecordTypes } from '../records/useRecordTypes';
import { useCloseSheet, useOverlays } from '../useOverlays';
import { useWrites } from '../useWrites';

interface TapCounter {
  type: RecordTypeOption;
  tapCount: number;
  /** From 0 to 1. */
  progress: number;
  ratePerMinute: number | undefined;
  countTap: () => void;
  resetCount: () => void;
  saveRecord: () => Promise<void>;
}

export function useTapCounter({ petId, vital }: SheetProps['tapCounter']): TapCounter {
  const { t } = useTranslation();
  const { createId, trySaveWrites } = useWrites();
  const { showToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const type = useRecordTypes().getType(BUILT_IN_TYPE_IDS[vital]);
  // One id for the sheet, so that a double tap on Save makes one record.
  const [recordId] = useState(createId);
  const [tapTimes, setTapTimes] = useState<readonly number[]>([]);
  const ratePerMinute = calculateRatePerMinute(tapTimes);

  return {
    type,
    tapCount: tapTimes.length,
    progress: Math.min(1, getCountDurationMs(tapTimes) / COUNT_DURATIONS_MS[vital]),
    ratePerMinute,
    countTap() {
      const time = Date.now();
      playTapFeedback();
      setTapTimes((previousTimes) => addTap(previousTimes, time, vital));
    },
    resetCount: () => setTapTimes([]),
    async saveRecord() {
      if (ratePerMinute === undefined) return;
      const write = buildCreate(
        { type: 'record', space: petId, id: recordId },
        {
          typeId: type.id,
          at: new Date(Math.max(...tapTimes)).toISOString(),
          text: '',
          value: ratePerMinute,
          unit: type.defaultUnit,
          diastolic: null,
          mediaKeys: [],
        },
      );
      if (!(await trySaveWrites([write]))) return;
      closeSheet();
      showToast({ message: t('records.saved') });
    },
  };
}
