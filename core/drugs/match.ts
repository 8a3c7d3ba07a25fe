import { listUnique } from '../collections';
import type { DrugCode } from './code';
import { listNdcKeys } from './ndc';

interface DrugKeys {
  approvalNo: string;
  codes: readonly string[];
}

const PLAIN_CODE = /^[\w\u4e00-\u9fff()./-]{1,64}$|^A?NADA \d{3}-\d{3}$/;
const URL_WITHOUT_QUERY = /^HTTPS?:\/\/[\w.-]+(\/[\w./%-]*)?(?=[?#]|$)/;

/** The catalogue keys that match `code`, most specific first. */
export function listLookupKeys({ productKey }: DrugCode): string[] {
  const urlKey = URL_WITHOUT_QUERY.exec(productKey)?.[0] ?? '';
  return listUnique([productKey, ...listNdcKeys(productKey), urlKey]).filter(Boolean);
}

export function findDrug<Drug extends DrugKeys>(drugs: readonly Drug[], code: DrugCode): Drug | undefined {
  for (const key of listLookupKeys(code)) {
    const drug = drugs.find(({ approvalNo, codes }) => approvalNo === key || codes.includes(key));
    if (drug) return drug;
  }
  return undefined;
}

/**
 * The key under which every pack of an unknown product is counted. Undefined for text that is not
 * shaped like a product code, such as a Wi-Fi password or a contact card, which must not be stored.
 */
export function getMissKey({ productKey, traceLabel }: DrugCode): string | undefined {
  // A trace code differs on every pack; only its digits 9 to 13, the company, repeat.
  if (traceLabel && !traceLabel.approvalNo) return `TRACE-COMPANY-${traceLabel.traceCode.slice(8, 13)}`;
  return PLAIN_CODE.test(productKey) ? productKey : URL_WITHOUT_QUERY.exec(productKey)?.[0];
}
