import { z } from 'zod';
import { defineInput, type RuleContext, type RuleViolation } from '../entities/definition';
import { dateField, labelField, mediaKeyField, nameField, textField } from '../entities/fields';
import { PET_STATUSES, SEXES, SPECIES } from './options';

const petSchema = z.object({
  name: nameField,
  species: z.enum(SPECIES),
  breed: labelField.default(''),
  sex: z.enum(SEXES).default('unknown'),
  birthDate: dateField.nullable().default(null),
  isBirthDateEstimated: z.boolean().default(false),
  neutered: z.boolean().default(false),
  neuterDate: dateField.nullable().default(null),
  chipNo: labelField.nullable().default(null),
  status: z.enum(PET_STATUSES).default('healthy'),
  deathDate: dateField.nullable().default(null),
  dailyFeedG: z.number().min(0).max(100_000).nullable().default(null),
  photoKey: mediaKeyField.nullable().default(null),
  allergies: textField.default(''),
  vetContact: textField.default(''),
});

type PetFields = Partial<z.output<typeof petSchema>>;

export const CHRONOLOGICAL_FIELDS = ['birthDate', 'neuterDate', 'deathDate'] as const;

function checkDateOrder(pet: PetFields, { today }: RuleContext): RuleViolation[] {
  return CHRONOLOGICAL_FIELDS.flatMap((field, index) => {
    const date = pet[field];
    if (!date) return [];
    if (date > today)
      return [{ field, message: 'must not be in the future', translationKey: 'validation.future' }];
    const laterField = CHRONOLOGICAL_FIELDS.slice(0, index).find((previous) => (pet[previous] ?? '') > date);
    if (!laterField) return [];
    return [
      { field, message: `must not precede ${laterField}`, translationKey: `pets.rules.before.${laterField}` },
    ];
  });
}

function checkDeathDate({ status, deathDate }: PetFields): RuleViolation[] {
  if (status === undefined || (status === 'deceased') === Boolean(deathDate)) return [];
  return [
    {
      field: 'deathDate',
      message: 'must be set if and only if status is deceased',
      translationKey: 'pets.rules.deathDateRequired',
    },
  ];
}

export const petDefinitions = {
  pet: defineInput({
    schema: petSchema,
    checkRules: (pet, context) => [...checkDeathDate(pet), ...checkDateOrder(pet, context)],
  }),
  petOrder: defineInput({ schema: z.object({ sortIndex: z.int() }) }),
};
