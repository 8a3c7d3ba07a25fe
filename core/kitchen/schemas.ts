export const kitchenDefinitions = {};
