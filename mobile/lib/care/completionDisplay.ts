import type { Completion } from '@pawmanac/core/care/completions';
import { joinDetails } from '../format';
import { i18n } from '../i18n';
import { formatDayAndTime } from './display';

export function describeOutcome({ status, taskType }: Pick<Completion, 'status' | 'taskType'>): string {
  if (status === 'skipped') return i18n.t('agenda.skipped');
  return i18n.t(taskType === 'medicine' ? 'agenda.given' : 'agenda.done');
}

/** What was done, when and by whom. */
export function describeCompletion(completion: Completion, authorName: string, today: string): string {
  return joinDetails([
    `${describeOutcome(completion)} ${formatDayAndTime(completion.at, today)}`,
    authorName,
  ]);
}
