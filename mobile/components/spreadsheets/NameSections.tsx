import { ITEM_CATEGORIES } from '@pawmanac/core/care/options';
import { listUnique } from '@pawmanac/core/collections';
import { getList } from '@pawmanac/core/spreadsheets/lists/registry';
import type { NameField } from '@pawmanac/core/spreadsheets/model';
import { ALL_PETS, NO_PET, type NameMatch } from '@pawmanac/core/spreadsheets/nameMatchers';
import { numberRepeatedNames } from '@pawmanac/core/spreadsheets/names';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from '@/hooks/expenses/useCategories';
import { useAddPet } from '@/hooks/pets/usePetActions';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useEntities, usePets } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { toCategoryOption } from '@/lib/care/itemDisplay';
import { getCategoryAppearance, getCategoryName } from '@/lib/expenses/categories';
import { toPetOption } from '@/lib/pets/display';
import { truncateCell } from '@/lib/spreadsheets/display';
import { Banner } from '../ui/Banner';
import type { Option } from '../ui/Chip';
import { Section } from '../ui/Section';
import { ExpandableList } from './ExpandableList';
import { MappingCard, MappingRow } from './MappingRow';
import type { PlanSectionProps } from './sectionProps';

interface NamesSectionProps extends PlanSectionProps {
  field: NameField;
  choices: readonly Option<string>[];
  children?: ReactNode;
}

function NamesSection({ field, choices, plan, options, onChange, children }: NamesSectionProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const matches = plan.nameMatches[field];
  if (matches.length === 0) return null;

  function renderMatch({ name, value }: NameMatch): ReactElement {
    const displayName = truncateCell(name) || t('spreadsheets.names.empty');
    const valueName = choices.find((choice) => choice.value === value)?.label ?? t('spreadsheets.names.new');
    return (
      <MappingRow
        key={name}
        name={displayName}
        value={value ? valueName : t('spreadsheets.review.choose')}
        valueColor={value ? 'accent' : 'error'}
        onPress={() =>
          openSheet('importChoice', {
            title: t('spreadsheets.names.choose', { name: displayName }),
            options: choices,
            selected: value,
            onSelect: (selected) =>
              onChange({ corrections: [...options.corrections, { field, name, value: selected }] }),
          })
        }
      />
    );
  }

  return (
    <Section title={t(`spreadsheets.names.${field}`)}>
      <MappingCard>
        <ExpandableList items={matches} renderItem={renderMatch} />
      </MappingCard>
      {children}
    </Section>
  );
}

export function PetNamesSection(props: PlanSectionProps): ReactNode {
  const { t } = useTranslation();
  const addPet = useAddPet();
  const { petCardinality = 'one' } = getList(props.options.listType);
  const choices: Option<string>[] = usePets().map(toPetOption);
  if (petCardinality !== 'one' && choices.length > 1)
    choices.push({ value: ALL_PETS, label: t('labels.allPets') });
  if (petCardinality === 'zeroOrMore') choices.push({ value: NO_PET, label: t('spreadsheets.names.noPet') });
  return (
    <NamesSection {...props} field="pet" choices={choices}>
      {props.plan.nameMatches.pet.some(({ value }) => !value) && (
        <Banner
          tone="warning"
          message={t('spreadsheets.names.unmatchedPets')}
          action={{ label: t('pets.add'), onPress: addPet }}
        />
      )}
    </NamesSection>
  );
}

export function CategoryNamesSection(props: PlanSectionProps): ReactNode {
  const { t } = useTranslation();
  const choices = useCategories().map((value) => ({
    value,
    label: getCategoryName(t, value),
    ...getCategoryAppearance(value),
  }));
  return <NamesSection {...props} field="category" choices={choices} />;
}

export function RecordTypeNamesSection(props: PlanSectionProps): ReactNode {
  const choices = useRecordTypes().options.map(({ id, name, icon, tone }) => ({
    value: id,
    label: name,
    icon,
    tone,
  }));
  return <NamesSection {...props} field="recordType" choices={choices} />;
}

export function ItemCategoryNamesSection(props: PlanSectionProps): ReactNode {
  const usedCategories = useEntities('item').map(({ category }) => category || 'other');
  const choices = listUnique([...ITEM_CATEGORIES, ...usedCategories]).map(toCategoryOption);
  return <NamesSection {...props} field="itemCategory" choices={choices} />;
}

export function IngredientNamesSection(props: PlanSectionProps): ReactNode {
  const choices = numberRepeatedNames(useEntities('ingredient')).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return <NamesSection {...props} field="ingredient" choices={choices} />;
}
