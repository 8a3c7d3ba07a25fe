/** The figures that are top-level fields of an ingredient. */
export const MACRO_FIELDS = ['kcalPer100g', 'proteinPer100g', 'fatPer100g', 'carbPer100g'] as const;

/** The keys of an ingredient's `nutrients`, each with the unit of its value per 100 g. */
export const MICRONUTRIENT_UNITS = {
  calcium: 'mg',
  phosphorus: 'mg',
  magnesium: 'mg',
  potassium: 'mg',
  sodium: 'mg',
  chloride: 'mg',
  iron: 'mg',
  zinc: 'mg',
  copper: 'mg',
  manganese: 'mg',
  selenium: 'ug',
  iodine: 'ug',
  taurine: 'mg',
  choline: 'mg',
  vitamin_a_rae: 'ug',
  retinol: 'ug',
  vitamin_d: 'iu',
  vitamin_e: 'mg',
  vitamin_k: 'ug',
  thiamin: 'mg',
  riboflavin: 'mg',
  niacin: 'mg',
  pantothenic_acid: 'mg',
  vitamin_b6: 'mg',
  biotin: 'ug',
  folate: 'ug',
  vitamin_b12: 'ug',
  linoleic: 'g',
  ala: 'g',
  arachidonic: 'g',
  epa: 'g',
  dha: 'g',
} as const;

export type MacroField = (typeof MACRO_FIELDS)[number];
export type Micronutrient = keyof typeof MICRONUTRIENT_UNITS;
export type NutrientField = MacroField | Micronutrient;

export const MICRONUTRIENTS = Object.keys(MICRONUTRIENT_UNITS) as Micronutrient[];
export const NUTRIENT_FIELDS: readonly NutrientField[] = [...MACRO_FIELDS, ...MICRONUTRIENTS];

/** What a nutrient profile can set bounds for. */
export const PROFILE_NUTRIENTS = [
  'protein',
  'fat',
  'ca_p_ratio',
  'vitamin_a',
  'epa_dha',
  ...MICRONUTRIENTS,
] as const;

export const PROFILE_UNITS = ['g', 'mg', 'ug', 'iu', 'ratio'] as const;
