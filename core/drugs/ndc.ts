import { appendCheckDigit } from './gs1';

/** The lengths of the labeler and product segments that a 10-digit National Drug Code (NDC) can have. */
const SEGMENT_LENGTHS = [
  [4, 4],
  [5, 3],
  [5, 4],
] as const;

/** A barcode drops the hyphens. A labeler uses one layout, so at most one of the results is a real NDC. */
function listHyphenations(digits: string): string[] {
  return SEGMENT_LENGTHS.map(([labelerLength, productLength]) => {
    const packageIndex = labelerLength + productLength;
    return `${digits.slice(0, labelerLength)}-${digits.slice(labelerLength, packageIndex)}-${digits.slice(packageIndex)}`;
  });
}

/** Billing systems pad one segment with a leading zero to reach 5-4-2. */
function listUnpaddedForms(segments: string[]): string[] {
  return segments.flatMap((paddedSegment, paddedIndex) =>
    paddedSegment.startsWith('0')
      ? segments.map((segment, index) => (index === paddedIndex ? segment.slice(1) : segment)).join('-')
      : [],
  );
}

function listPackageNdcs(productKey: string): string[] {
  const digits = (/^\d03(\d{10})\d$/.exec(productKey) ?? /^(\d{10})$/.exec(productKey))?.[1];
  if (digits) return listHyphenations(digits);
  const billingSegments = /^(\d{5})-?(\d{4})-?(\d{2})$/.exec(productKey)?.slice(1);
  if (billingSegments) return listUnpaddedForms(billingSegments);
  return /^(\d{4}-\d{4}-\d{2}|\d{5}-\d{3}-\d{2}|\d{5}-\d{4}-\d)$/.test(productKey) ? [productKey] : [];
}

/** The package NDCs, GTINs and product NDCs that `productKey` can stand for, most specific first. */
export function listNdcKeys(productKey: string): string[] {
  const packageNdcs = listPackageNdcs(productKey);
  return [
    ...packageNdcs,
    ...packageNdcs.map((ndc) => appendCheckDigit(`003${ndc.replaceAll('-', '')}`)),
    ...packageNdcs.map((ndc) => ndc.slice(0, ndc.lastIndexOf('-'))),
  ];
}
