import { listUnique } from '../../collections';
import type { Entity } from '../../entities/entity';
import { ALL_PETS, NO_PET } from '../nameMatchers';
import { PET_SEPARATOR } from '../names';
import { RowError } from './rowError';
import type { ImportScope, RowReader } from './rowReader';

const TYPED_SEPARATORS = /[,&+/|、，；]| and /i;

function splitPetNames(cell: string, { matchers, petCardinality }: ImportScope): string[] {
  if (!cell || petCardinality === 'one' || matchers.pet.isKnownName(cell)) return [cell];
  return cell
    .split(cell.includes(PET_SEPARATOR) ? PET_SEPARATOR : TYPED_SEPARATORS)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** The pets that a row names, in the cell's order. Throws a `RowError` unless every name matches. */
export function readPets(row: RowReader, scope: ImportScope): Entity<'pet'>[] {
  const cell = row.getCell('pet');
  const names = splitPetNames(cell, scope);
  // Every name is matched before any throws, so that the user is asked about all of them at once.
  const values = names.map((name) => scope.matchers.pet.matchName(name));
  const unknownName = names[values.indexOf(undefined)];
  if (unknownName) throw new RowError('unknownPet', 'pet', unknownName);
  const pets = values.flatMap((value) =>
    scope.context.pets.filter(({ id, status }) =>
      value === ALL_PETS ? status !== 'deceased' : id === value,
    ),
  );
  if (pets.length === 0 && !values.includes(NO_PET)) throw new RowError('missingPet', 'pet', cell);
  return listUnique(pets);
}
