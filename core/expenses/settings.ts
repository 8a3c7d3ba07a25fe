export const expenseSettingsShape = {};
