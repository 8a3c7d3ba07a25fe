export const careDefinitions = {};
