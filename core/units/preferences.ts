export const UNIT_OPTIONS = {
  weightUnit: ['kg', 'lb'],
  lengthUnit: ['cm', 'in'],
  temperatureUnit: ['°C', '°F'],
  glucoseUnit: ['mmol/L', 'mg/dL'],
} as const;

export type UnitPreferences = { [Key in keyof typeof UNIT_OPTIONS]: (typeof UNIT_OPTIONS)[Key][number] };

const US_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];
const CUSTOMARY_UNIT_REGIONS = [...US_REGIONS, 'LR'];
const FAHRENHEIT_REGIONS = [...US_REGIONS, 'BS', 'BZ', 'KY', 'PW'];
const MILLIGRAM_GLUCOSE_REGIONS = [
  ...US_REGIONS,
  ...['AR', 'BR', 'CL', 'CO', 'MX', 'PE'],
  ...['AT', 'BE', 'DE', 'ES', 'FR', 'GR', 'IT', 'LU', 'PL', 'PT', 'RO', 'TR'],
  ...['AE', 'EG', 'ID', 'IL', 'IN', 'JP', 'KR', 'PH', 'SA', 'TH', 'TW'],
];

/** The units customary in an ISO 3166 region; SI units when `regionCode` is null. */
export function getRegionUnits(regionCode: string | null): UnitPreferences {
  const region = regionCode ?? '';
  const usesCustomaryUnits = CUSTOMARY_UNIT_REGIONS.includes(region);
  return {
    weightUnit: usesCustomaryUnits ? 'lb' : 'kg',
    lengthUnit: usesCustomaryUnits ? 'in' : 'cm',
    temperatureUnit: FAHRENHEIT_REGIONS.includes(region) ? '°F' : '°C',
    glucoseUnit: MILLIGRAM_GLUCOSE_REGIONS.includes(region) ? 'mg/dL' : 'mmol/L',
  };
}
