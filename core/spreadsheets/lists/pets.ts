import { toCalendarDate } from '../../dates/calendarDate';
import type { Entity } from '../../entities/entity';
import type { EntityData } from '../../entities/schemas';
import { LIMITS } from '../../limits';
import { CHRONOLOGICAL_FIELDS, petDefinitions } from '../../pets/schemas';
import { parseExponential } from '../cells/splitQuantity';
import type { DiarySnapshot, ExportContext, ImportContext, ImportEntry } from '../model';
import { mapPetLabels, normalizeName, removePetSeparator } from '../names';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition } from './definition';

type Pet = EntityData<'pet'>;

/** Pets that share a name take their numbered labels, by which the other lists' files refer to them. */
function listPets({ listEntities }: DiarySnapshot): Entity<'pet'>[] {
  const pets = listEntities('pet');
  const labelById = mapPetLabels(pets);
  return [...pets].reverse().map((pet) => {
    const label = labelById.get(pet.id) ?? pet.name;
    return label === removePetSeparator(pet.name) ? pet : { ...pet, name: label };
  });
}

function writeRows(
  pets: readonly Entity<'pet'>[],
  { vocabulary: { choiceNames } }: ExportContext,
): ExportRow[] {
  return pets.map((pet) => ({
    ...pet,
    pet: pet.name,
    species: choiceNames.species[pet.species],
    sex: choiceNames.sex[pet.sex],
    status: choiceNames.status[pet.status],
  }));
}

/** A species such as `Rabbit` becomes `other`, and is kept as the breed if the row has none. */
function readSpecies(row: RowReader, { choices }: ImportScope): Pick<Pet, 'species' | 'breed'> {
  const speciesName = row.readName('species');
  const species = choices.findChoice('species', speciesName);
  const breed = row.readText('breed');
  return species ? { species, breed } : { species: 'other', breed: breed || speciesName };
}

/** Refuses `9.85112E+14`, in which a spreadsheet has dropped digits. */
function readChipNumber(row: RowReader): string | null {
  const chipNumber = row.readText('chipNo');
  if (parseExponential(chipNumber) !== undefined) throw new RowError('roundedNumber', 'chipNo', chipNumber);
  return chipNumber || null;
}

function assertValidDates(pet: Pet, row: RowReader, today: string): void {
  const [violation] = petDefinitions.pet.checkRules?.(pet, { today }) ?? [];
  const field = CHRONOLOGICAL_FIELDS.find((dateField) => dateField === violation?.field);
  if (!field) return;
  const date = pet[field];
  if (!date) throw new RowError('emptyCell', field, '');
  throw new RowError(date > today ? 'futureDate' : 'dateOrder', field, row.getCell(field));
}

function readRow(row: RowReader, scope: ImportScope): ImportEntry<'pet'>[] {
  const neuterDate = row.readOptionalDate('neuterDate');
  const deathDate = row.readOptionalDate('deathDate');
  const data: Pet = {
    name: row.readName('pet'),
    ...readSpecies(row, scope),
    sex: row.readChoice('sex') ?? 'unknown',
    birthDate: row.readOptionalDate('birthDate'),
    isBirthDateEstimated: row.readBoolean('isBirthDateEstimated') ?? false,
    neutered: row.readBoolean('neutered') ?? neuterDate !== null,
    neuterDate,
    chipNo: readChipNumber(row),
    status: deathDate ? 'deceased' : (row.readChoice('status') ?? 'healthy'),
    deathDate,
    dailyFeedG: row.readGrams('dailyFeedG', petDefinitions.pet.schema.shape.dailyFeedG),
    photoKey: null,
    allergies: row.readText('allergies', LIMITS.textLength),
    vetContact: row.readText('vetContact', LIMITS.textLength),
  };
  assertValidDates(data, row, toCalendarDate(scope.context.now));
  return [{ type: 'pet', space: scope.context.createId(), data }];
}

function assertWithinPetLimits(
  name: string,
  newPetCount: number,
  { pets, remainingPetCount }: ImportContext,
): void {
  if (newPetCount >= remainingPetCount) throw new RowError('freePetLimit', 'pet', name);
  if (pets.length + newPetCount >= LIMITS.visiblePets) throw new RowError('petLimit', 'pet', '');
}

export const petList: ListDefinition<'pet'> = {
  fields: [
    'pet',
    'species',
    'breed',
    'sex',
    'birthDate',
    'isBirthDateEstimated',
    'neutered',
    'neuterDate',
    'chipNo',
    'status',
    'deathDate',
    'dailyFeedG',
    'allergies',
    'vetContact',
  ],
  requiredFields: [['pet'], ['species']],
  distinctiveFields: ['species', 'breed', 'birthDate', 'chipNo'],
  synonyms: { species: 'type kind 类型', pet: '名称' },
  listEntities: listPets,
  writeRows,
  createReader: (scope) => ({
    readRow: (row) => readRow(row, scope),
    checkNewEntry: ({ data }, newPetCount) => assertWithinPetLimits(data.name, newPetCount, scope.context),
  }),
  listIdentifyingValues: ({ name, species }) => [normalizeName(name), species],
  listTieBreakValues: ({ birthDate, chipNo }) => [birthDate, chipNo],
};
