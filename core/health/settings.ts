import { z } from 'zod';
import { UNIT_OPTIONS } from '../units/preferences';

export const healthSettingsShape = {
  weightUnit: z.enum(UNIT_OPTIONS.weightUnit).nullish(),
  lengthUnit: z.enum(UNIT_OPTIONS.lengthUnit).nullish(),
  temperatureUnit: z.enum(UNIT_OPTIONS.temperatureUnit).nullish(),
  glucoseUnit: z.enum(UNIT_OPTIONS.glucoseUnit).nullish(),
};
