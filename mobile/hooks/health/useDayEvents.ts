import type { TimeRange } from '@pawmanac/core/care/recurrence';
import { sliceByTime } from '@pawmanac/core/entities/history';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/themes';
import { formatQuantity, joinDetails } from '@/lib/format';
import type { SubjectIconName } from '@/lib/icons';
import { useEntities } from '../useEntities';

export interface DayEvent {
  id: string;
  time: number;
  label: string;
  icon: SubjectIconName;
  tone: Extract<Tone, 'medicine' | 'food'>;
}

/** The doses given and meals fed in `dayRange`, oldest first; none without `dayRange`. */
export function useDayEvents(petId: string, dayRange: TimeRange | undefined): DayEvent[] {
  const { t } = useTranslation();
  const completions = useEntities('completion', petId);
  const feedLogs = useEntities('feedLog', petId);
  if (!dayRange) return [];
  const start = new Date(dayRange.start).toISOString();
  const end = new Date(dayRange.end).toISOString();
  const doses = sliceByTime(completions, start, end)
    .filter(({ taskType, status }) => taskType === 'medicine' && status === 'done')
    .map(({ id, at, title, dose }): DayEvent => ({
      id,
      time: Date.parse(at),
      label: joinDetails([title || t('vitals.dose'), dose]),
      icon: 'pill',
      tone: 'medicine',
    }));
  const meals = sliceByTime(feedLogs, start, end).map(({ id, at, food, grams }): DayEvent => ({
    id,
    time: Date.parse(at),
    label: joinDetails([food || t('vitals.meal'), formatQuantity({ value: grams, unit: 'g' })]),
    icon: 'bowl-mix',
    tone: 'food',
  }));
  return [...doses, ...meals].sort((left, right) => left.time - right.time);
}
