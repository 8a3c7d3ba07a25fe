export const EXCRETION_KINDS = ['urine', 'feces'] as const;
export const EXCRETION_CONSISTENCIES = ['hard', 'normal', 'soft', 'liquid'] as const;
export const EXCRETION_COLORS = ['clear', 'yellow', 'brown', 'green', 'red', 'black', 'pale'] as const;
