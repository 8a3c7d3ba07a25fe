import { cleanText } from '../text/clean';
import { parseGs1, parseGtin } from './gs1';

/** What a Chinese veterinary QR code says about itself. Anyone can print one, so none of it is verified. */
export interface TraceLabel {
  traceCode: string;
  name: string;
  approvalNo: string;
  maker: string;
  phone: string;
}

export interface DrugCode {
  /** The normalized part of the text that identifies the product; see docs/drug-codes.md. */
  productKey: string;
  expiresAt?: string;
  lot?: string;
  traceLabel?: TraceLabel;
}

const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
/** Starts with a year, which distinguishes it from the 24 digits of a GS1 GTIN and expiry. */
const TRACE_CODE = /^20\d{22}$/;

function normalizePlainCode(text: string): string {
  const code = text.normalize('NFKC').toUpperCase().replace(/\s/g, '');
  const approval = /^(A?NADA)#?(\d{3})-?(\d{3})$/.exec(code);
  if (approval) return `${approval[1]} ${approval[2]}-${approval[3]}`;
  const number = code.replace(/^NDC:?(?=[\d-]{9,13}$)/, '');
  return parseGtin(number) ?? number;
}

function parseTraceLabel(text: string): TraceLabel | undefined {
  const [traceCode = '', ...fields] = text.split(/[,，]/).map((field) => field.trim());
  if (!TRACE_CODE.test(traceCode)) return undefined;
  // A name can contain commas, so the approval number is located by its content where it has the usual form.
  const approvalIndex = Math.max(
    1,
    fields.findIndex((field) => /兽药.{0,2}字/.test(field)),
  );
  const [approvalNo = '', maker = '', phone = ''] = fields.slice(approvalIndex);
  return { traceCode, name: fields.slice(0, approvalIndex).join('，'), approvalNo, maker, phone };
}

/** Parses scanned or typed text. Text in no known format is a plain code. */
export function parseDrugCode(input: string): DrugCode {
  const text = cleanText(input).trim().replace(SYMBOLOGY_PREFIX, '');
  const traceLabel = parseTraceLabel(text);
  if (traceLabel)
    return { productKey: normalizePlainCode(traceLabel.approvalNo || traceLabel.traceCode), traceLabel };
  const gs1 = parseGs1(text);
  if (gs1) return { productKey: gs1.gtin, expiresAt: gs1.expiresAt, lot: gs1.lot };
  return { productKey: normalizePlainCode(text) };
}

export function getProductKey(text: string): string {
  return parseDrugCode(text).productKey;
}
