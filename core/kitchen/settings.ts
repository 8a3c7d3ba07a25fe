export const kitchenSettingsShape = {};
