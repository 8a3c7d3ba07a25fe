import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_APPEARANCE } from '@/lib/care/display';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { CARE_KINDS } from '@/lib/timeline/entries';
import { ChipFilter } from '../ui/Chip';

interface TypeFilterProps {
  types: RecordTypes;
  typeId: string | undefined;
  onChange: (typeId: string | undefined) => void;
}

export const TypeFilter = memo(function TypeFilter({ types, typeId, onChange }: TypeFilterProps): ReactNode {
  const { t } = useTranslation();
  const typeOptions = types.options
    .filter(({ isArchived }) => !isArchived)
    .map(({ id, name, icon, tone }) => ({ value: id, label: name, icon, tone }));
  const careOptions = CARE_KINDS.map((kind) => ({
    value: kind,
    label: t(`agenda.kinds.${kind}`),
    ...CARE_APPEARANCE[kind],
  }));
  return (
    <ChipFilter
      label={t('records.fields.type')}
      options={[{ value: undefined, label: t('records.allTypes') }, ...typeOptions, ...careOptions]}
      value={typeId}
      onChange={onChange}
    />
  );
});
