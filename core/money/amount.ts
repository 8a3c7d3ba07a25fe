export const MAX_AMOUNT = 999_999.99;

/** Integer hundredths of a stored decimal string such as `30.00`. */
export function toHundredths(amount: string): number {
  return Math.round(Number(amount) * 100);
}

/** The stored decimal string of integer `hundredths`. */
export function toDecimalAmount(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}

export function hasAtMostTwoDecimals(value: number): boolean {
  return Math.abs(value * 100 - Math.round(value * 100)) < 1e-6;
}

/** Part `index` of `hundredths` split into `partCount` equal parts. The first parts take the remainder. */
export function calculatePortion(hundredths: number, partCount: number, index: number): number {
  return Math.floor(hundredths / partCount) + (index < hundredths % partCount ? 1 : 0);
}
