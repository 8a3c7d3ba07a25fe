import { currencyField } from '../money/fields';

export const expenseSettingsShape = { currency: currencyField.nullish() };
