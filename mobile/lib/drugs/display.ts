import { isLabelledFor, splitLabelSpecies } from '@pawmanac/core/drugs/species';
import { SPECIES } from '@pawmanac/core/pets/options';
import { i18n } from '../i18n';

/** Translates a known dosage `form`, and keeps any other as the operator typed it. */
export function formatDosageForm(form: string): string {
  const nameByForm = new Map(Object.entries(i18n.t('drugs.forms', { returnObjects: true })));
  return nameByForm.get(form) ?? form;
}

/** Translates the entries that name cats or dogs, and keeps the others as the operator typed them. */
export function formatLabelSpecies(labelSpecies: string): string {
  return splitLabelSpecies(labelSpecies)
    .map((entry) => {
      const species = SPECIES.find((candidate) => isLabelledFor(entry, candidate));
      return species ? i18n.t(`pets.species.${species}`) : entry;
    })
    .join(i18n.t('drugs.speciesSeparator'));
}
