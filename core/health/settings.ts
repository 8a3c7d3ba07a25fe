export const healthSettingsShape = {};
