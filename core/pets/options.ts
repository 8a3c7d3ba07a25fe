export const SPECIES = ['cat', 'dog', 'other'] as const;
export const SEXES = ['female', 'male', 'unknown'] as const;
export const PET_STATUSES = ['healthy', 'ill', 'pregnant', 'deceased'] as const;

export type Species = (typeof SPECIES)[number];
