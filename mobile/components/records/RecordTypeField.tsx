import type { BuiltInTypeKey } from '@pawmanac/core/records/builtInTypes';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useOverlays } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import type { RecordFormValues } from '@/lib/records/recordForm';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { selectEntities } from '@/redux/selectors/entities';
import { ChipField } from '../sheets/ChoiceFields';
import { Chip } from '../ui/Chip';

interface RecordTypeFieldProps {
  control: Control<RecordFormValues>;
  selectedType: RecordTypeOption;
  onSelect: (typeId: string) => void;
}

const COMMON_TYPE_KEYS: readonly BuiltInTypeKey[] = ['vaccine', 'checkUp', 'note'];
const RECENT_RECORD_COUNT = 5;

/** Shows the common, recent and custom types until the user asks for all of them. */
export function RecordTypeField({ control, selectedType, onSelect }: RecordTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { options } = useRecordTypes();
  const { store } = useSession();
  // Read once, so that a record that arrives while the form is open does not move the chips.
  const [recentTypeIds] = useState(() =>
    selectEntities(store.getState(), 'record')
      .slice(0, RECENT_RECORD_COUNT)
      .map(({ typeId }) => typeId),
  );
  const [isExpanded, setIsExpanded] = useState(false);

  function isShown({ id, builtInKey, isArchived }: RecordTypeOption): boolean {
    if (id === selectedType.id) return true;
    return (
      !isArchived &&
      (isExpanded || !builtInKey || COMMON_TYPE_KEYS.includes(builtInKey) || recentTypeIds.includes(id))
    );
  }

  return (
    <ChipField
      control={control}
      name="typeId"
      label={t('records.fields.type')}
      options={options
        .filter(isShown)
        .map(({ id, name, icon, tone }) => ({ value: id, label: name, icon, tone }))}
      onSelect={onSelect}
    >
      {isExpanded ? (
        <Chip
          icon="plus"
          label={t('recordTypes.add')}
          onPress={() => openSheet('recordType', { onCreated: onSelect })}
        />
      ) : (
        <Chip
          icon="dots-horizontal"
          label={t('records.fields.moreTypes')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ChipField>
  );
}
