import type { Species } from '../pets/options';

/** A pet of species `other` matches no label, because the app does not know which animal it is. */
const LABEL_TERMS: Record<Species, readonly string[]> = {
  cat: ['cat', 'cats', 'feline', '猫'],
  dog: ['dog', 'dogs', 'canine', '犬', '狗'],
  other: [],
};

/** Splits a drug's `species` text into its entries. */
export function splitLabelSpecies(labelSpecies: string): string[] {
  return labelSpecies
    .split(/[,;/&，；、和]|\band\b/i)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** Compares whole entries, so that "cattle" and "not for cats" do not match a cat. */
export function isLabelledFor(labelSpecies: string, species: Species): boolean {
  return splitLabelSpecies(labelSpecies).some((entry) => LABEL_TERMS[species].includes(entry.toLowerCase()));
}
