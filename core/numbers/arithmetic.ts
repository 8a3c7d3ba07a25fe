/** Enough for any weight or price, and few enough to drop binary floating-point error. */
const SIGNIFICANT_DIGITS = 14;

export function dropFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Rounds half up in decimal: 1.005 to two digits is 1.01. */
export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(dropFloatError(value * scale)) / scale;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
