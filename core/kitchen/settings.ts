import { z } from 'zod';
import { PRICE_UNITS } from './options';

export const kitchenSettingsShape = { priceUnit: z.enum(PRICE_UNITS).nullish() };
