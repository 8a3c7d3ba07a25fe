import { randomUUID } from 'node:crypto';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';

export function buildPetWrite(fields = {}, id: string = randomUUID()) {
  return { type: 'pet', space: id, row: id, set: { name: 'Miso', species: 'cat', ...fields } };
}

export function buildRecordWrite(petId: string, fields = {}, id: string = randomUUID()) {
  return {
    type: 'record',
    space: petId,
    row: id,
    set: { typeId: BUILT_IN_TYPE_IDS.note, at: new Date().toISOString(), ...fields },
  };
}
