import { toInstant } from '@pawmanac/core/dates/calendarDate';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { buildWritesForPets } from '@pawmanac/core/sync/writes';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/lib/features';
import {
  createRecordFormValues,
  recordFormDefinition,
  toRecordInput,
  type RecordFormValues,
} from '@/lib/records/recordForm';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { selectMonthLists } from '@/redux/selectors/entities';
import { useNextDue } from '../care/useNextDue';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useDefaultPetId } from '../pets/useDefaultPetId';
import { useOverlays } from '../useOverlays';
import { useStoreSelector } from '../useSession';
import { useWrites } from '../useWrites';
import { useRecordTypes } from './useRecordTypes';

interface RecordForm {
  form: ValidatedForm<RecordFormValues> & SheetSubmission;
  selectedType: RecordTypeOption;
  selectType: (typeId: string) => void;
}

type EditedRecord = SheetProps['record']['record'];

/** A record keeps its value field even if its type has since dropped it. */
function getEditableType(type: RecordTypeOption, record: EditedRecord): RecordTypeOption {
  return record?.typeId === type.id && record.value !== null ? { ...type, hasValue: true } : type;
}

function getInitialUnit({ id, units, defaultUnit }: RecordTypeOption, record: EditedRecord): string {
  if (record?.typeId === id && record.value !== null) return record.unit ?? defaultUnit;
  return units[0] ?? '';
}

export function useRecordForm({ record, petId, typeId, date }: SheetProps['record']): RecordForm {
  const { t } = useTranslation();
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const { buildFollowUpToast } = useNextDue();
  const types = useRecordTypes();
  const lastUsedPetId = useStoreSelector(
    (state) => selectMonthLists(state, 'record').find(({ length }) => length > 0)?.[0]?.space,
  );
  const defaultPetId = useDefaultPetId(lastUsedPetId);

  const getType = (id: string): RecordTypeOption => getEditableType(types.getType(id), record);
  const initialType = getType(record?.typeId ?? typeId ?? BUILT_IN_TYPE_IDS.note);
  const form = useSheetForm({
    draftKey: `record/${record?.id ?? petId ?? 'new'}/${typeId ?? 'any'}`,
    defaultValues: createRecordFormValues(record, {
      petId: petId ?? defaultPetId,
      typeId: initialType.id,
      unit: getInitialUnit(initialType, record),
      date,
    }),
    definition: recordFormDefinition,
    toInput: (values) => toRecordInput(values, getType(values.typeId)),
    async onSubmit({ petIds, date: localDate, time, ...fields }, { attachments }) {
      const data = {
        ...fields,
        at: toInstant(localDate, time, record?.at),
        mediaKeys: attachments.map(({ key }) => key),
      };
      const writes = buildWritesForPets({ type: 'record', existing: record, petIds, data, createId });
      await saveWrites(writes, { attachments, isAtomic: Boolean(record) });
      const newRecords = record ? [] : writes.map(({ space, row }) => ({ ...data, space, id: row }));
      showToast(buildFollowUpToast(newRecords) ?? { message: t('records.saved') });
    },
  });

  const { setValue } = form;
  const selectType = useCallback(
    (id: string) => {
      setValue('typeId', id);
      setValue('unit', getInitialUnit(types.getType(id), record));
    },
    [setValue, types, record],
  );

  return {
    form,
    selectedType: getType(useWatch({ control: form.control, name: 'typeId' })),
    selectType,
  };
}
