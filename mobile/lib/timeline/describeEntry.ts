import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Tone } from '@/constants/themes';
import { describeOutcome } from '../care/completionDisplay';
import { CARE_APPEARANCE, formatDayAndTime } from '../care/display';
import { formatQuantity, joinDetails } from '../format';
import { i18n } from '../i18n';
import type { SubjectIconName } from '../icons';
import { formatRecordValue } from '../records/display';
import type { RecordTypes } from '../records/recordTypes';
import { getCareKind, type TimelineEntry } from './entries';

interface EntryDescription {
  icon: SubjectIconName;
  tone: Tone;
  title: string;
  /** The reading, amount or outcome; empty if the entry has none. */
  value: string;
}

export function describeEntry(entry: TimelineEntry, { getType }: RecordTypes): EntryDescription {
  if (entry.type === 'record') {
    const type = getType(entry.typeId);
    return { icon: type.icon, tone: type.tone, title: type.name, value: formatRecordValue(entry, type) };
  }
  const { icon, tone } = CARE_APPEARANCE[getCareKind(entry)];
  if (entry.type === 'feedLog') {
    const title = entry.food || i18n.t('feedLogs.meal');
    return { icon, tone, title, value: formatQuantity({ value: entry.grams, unit: 'g' }) };
  }
  const { title, dose, dueAt, at } = entry;
  const dueTime = dueAt && i18n.t('agenda.dueAt', { time: formatDayAndTime(dueAt, toCalendarDate(at)) });
  return {
    icon,
    tone,
    title,
    value: joinDetails([dose, describeOutcome(entry), dueTime]),
  };
}
