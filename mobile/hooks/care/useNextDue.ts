import { findFollowUpKind, suggestNextDueDate } from '@pawmanac/core/care/nextDue';
import { DEFAULT_REMINDER_TIME } from '@pawmanac/core/care/tasks';
import { toCalendarDate, toInstant } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '@/lib/care/deviceTimeZone';
import { formatCalendarDate, joinDetails } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { useCatalog } from '../useCatalog';
import { useToday } from '../useClock';
import { usePets } from '../useEntities';
import { useOverlays, type Toast } from '../useOverlays';
import { useWrites } from '../useWrites';
import { useRequestAlertPermission } from './useAlertPermission';

type TreatmentRecord = Pick<Entity<'record'>, 'id' | 'space' | 'typeId' | 'at' | 'text'>;

interface FollowUp {
  record: TreatmentRecord;
  dueDate: string;
}

interface NextDue {
  /** Undefined where the interval table has no default for the record. */
  suggestFollowUp: (record: TreatmentRecord) => FollowUp | undefined;
  saveFollowUps: (followUps: readonly FollowUp[]) => Promise<void>;
  /** A toast that offers the reminders of newly saved records, if any is still ahead. */
  buildFollowUpToast: (records: readonly TreatmentRecord[]) => Toast | undefined;
}

/** Longer notes are prose rather than the name of a product. */
const MAX_TITLE_NOTE_LENGTH = 40;

export function buildFollowUpReminder({ record, dueDate }: FollowUp): EntityData<'reminder'> {
  const kindTitle = i18n.t(`nextDue.titles.${findFollowUpKind(record.typeId) ?? 'vaccine'}`);
  const [note = ''] = record.text.split('\n');
  return {
    title: joinDetails([kindTitle, note.length <= MAX_TITLE_NOTE_LENGTH && note]),
    fireAt: toInstant(dueDate, DEFAULT_REMINDER_TIME),
    wallTime: DEFAULT_REMINDER_TIME,
    timeZone: getDeviceTimeZone(),
    repeat: 'none',
    interval: 1,
    endDate: null,
    pastSchedules: [],
    itemId: null,
    recordId: record.id,
  };
}

export function useNextDue(): NextDue {
  const { t } = useTranslation();
  const today = useToday();
  const pets = usePets();
  const intervals = useCatalog('care-intervals');
  const { createId, trySaveWrites } = useWrites();
  const { showToast } = useOverlays();
  const requestAlertPermission = useRequestAlertPermission();

  function suggestFollowUp(record: TreatmentRecord): FollowUp | undefined {
    const kind = findFollowUpKind(record.typeId);
    const pet = pets.find(({ id, status }) => id === record.space && status !== 'deceased');
    if (!kind || !pet || !intervals) return undefined;
    const { species, birthDate } = pet;
    const dueDate = suggestNextDueDate(
      { kind, species, birthDate, date: toCalendarDate(record.at), text: record.text },
      intervals,
    );
    return dueDate ? { record, dueDate } : undefined;
  }

  async function saveFollowUps(followUps: readonly FollowUp[]): Promise<void> {
    const writes = followUps.map((followUp) =>
      buildCreate(
        { type: 'reminder', space: followUp.record.space, id: createId() },
        buildFollowUpReminder(followUp),
      ),
    );
    if (!(await trySaveWrites(writes))) return;
    showToast({ message: t('reminders.saved') });
    requestAlertPermission();
  }

  function buildFollowUpToast(records: readonly TreatmentRecord[]): Toast | undefined {
    const followUps = records
      .flatMap((record) => suggestFollowUp(record) ?? [])
      .filter(({ dueDate }) => dueDate >= today);
    const [earliestDate] = followUps.map(({ dueDate }) => dueDate).sort();
    if (!earliestDate) return undefined;
    return {
      message: t('nextDue.savedOffer', { date: formatCalendarDate(earliestDate) }),
      action: { label: t('nextDue.remindMe'), onPress: () => void saveFollowUps(followUps) },
    };
  }

  return { suggestFollowUp, saveFollowUps, buildFollowUpToast };
}
