import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import type { DrugCode } from '@pawmanac/core/drugs/code';
import { isLabelledFor } from '@pawmanac/core/drugs/species';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { usePetFilter } from '@/hooks/pets/usePetFilter';
import { useToday } from '@/hooks/useClock';
import { usePets } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { formatDosageForm, formatLabelSpecies } from '@/lib/drugs/display';
import { formatCalendarDate } from '@/lib/format';
import { toPetOption } from '@/lib/pets/display';
import { Field, FieldPair } from '../sheets/Field';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipFilter } from '../ui/Chip';
import { HeroCard, HeroTile } from '../ui/HeroCard';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Typography } from '../ui/Typography';
import { DrugFact } from './DrugFact';

interface DrugDetailsProps {
  drug: CatalogItem<'drugs'>;
  /** The pack's code, unless the drug was found by name. */
  code?: DrugCode;
}

function DrugHeroCard({ drug, code }: DrugDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap={SPACING.sm}>
        <Typography role="heading" variant="title" color="onHero" selectable>
          {drug.name}
        </Typography>
        <Row gap={SPACING.xs} isWrapping>
          {drug.form ? <Tag label={formatDosageForm(drug.form)} /> : null}
          {drug.isPrescription && <Tag icon="medkit" label={t('drugs.prescription')} />}
        </Row>
      </Column>
      {code?.expiresAt || code?.lot ? (
        <Row align="stretch">
          {code.expiresAt ? (
            <HeroTile label={t('drugs.fields.expiry')} value={formatCalendarDate(code.expiresAt)} />
          ) : null}
          {code.lot ? <HeroTile label={t('drugs.fields.lot')} value={code.lot} /> : null}
        </Row>
      ) : null}
    </HeroCard>
  );
}

function DrugFactsCard({ drug }: DrugDetailsProps): ReactNode {
  const { t } = useTranslation();
  const notListed = t('drugs.notListed');
  return (
    <Card>
      <DrugFact label={t('drugs.fields.maker')} value={drug.maker || notListed} />
      <DrugFact label={t('drugs.fields.ingredient')} value={drug.ingredient || notListed} />
      <FieldPair>
        <DrugFact label={t('drugs.fields.species')} value={formatLabelSpecies(drug.species) || notListed} />
        <DrugFact label={t('drugs.fields.approvalNo')} value={drug.approvalNo || notListed} />
      </FieldPair>
      <DrugFact label={t('drugs.fields.dosage')} value={drug.dosage || notListed} />
      <Typography variant="caption" color="muted">
        {t('drugs.dosageNote')} {drug.source ? t('drugs.source', { source: drug.source }) : null}
      </Typography>
    </Card>
  );
}

export function DrugDetails({ drug, code }: DrugDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const today = useToday();
  const livingPets = usePets().filter(({ status }) => status !== 'deceased');
  const [petId, setPetId] = usePetFilter();
  const pet = livingPets.find(({ id }) => id === petId) ?? livingPets[0];
  const expiresAt = code?.expiresAt;
  return (
    <Column>
      <DrugHeroCard drug={drug} code={code} />
      {expiresAt && expiresAt < today ? (
        <Banner tone="danger" message={t('drugs.expired', { date: formatCalendarDate(expiresAt) })} />
      ) : null}
      {livingPets.length > 1 && (
        <Field label={t('drugs.forPet')}>
          <ChipFilter
            label={t('drugs.forPet')}
            options={livingPets.map(toPetOption)}
            value={pet?.id}
            onChange={setPetId}
          />
        </Field>
      )}
      {pet && !isLabelledFor(drug.species, pet.species) && (
        <Banner tone="danger" message={t(`drugs.speciesWarnings.${pet.species}`, { name: pet.name })} />
      )}
      <FieldPair>
        <Button
          variant="secondary"
          label={t('drugs.addItem')}
          onPress={() => openSheet('item', { prefill: { name: drug.name, expiresAt } })}
        />
        {pet && (
          <Button
            label={t('drugs.startMedicine')}
            onPress={() => openSheet('medicine', { petId: pet.id, prefill: { name: drug.name } })}
          />
        )}
      </FieldPair>
      <DrugFactsCard drug={drug} />
    </Column>
  );
}
