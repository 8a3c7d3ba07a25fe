export interface DisplayWeight {
  value: number;
  unit: 'g' | 'kg';
}

/** Weights under 1 kg show in whole grams. */
export function toDisplayWeight(weightKg: number): DisplayWeight {
  return weightKg < 1 ? { value: Math.round(weightKg * 1000), unit: 'g' } : { value: weightKg, unit: 'kg' };
}
