export const drugs = {};
