export const expenseDefinitions = {};
