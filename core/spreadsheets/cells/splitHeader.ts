import { LIMITS } from '../../limits';
import { isKnownUnit } from './units';

const TRAILING_BRACKETS = /^(.+)[([](.+)[)\]]$/;

/** Splits `Weight (kg)`, `weight_kg`, `weightKg` or `Weight in kg` into the name and its qualifier. */
export function splitHeader(header: string): { name: string; qualifier: string } {
  const text = header.normalize('NFKC').slice(0, LIMITS.nameLength);
  const [, name, qualifier] = TRAILING_BRACKETS.exec(text) ?? [];
  if (name && qualifier) return { name, qualifier: qualifier.trim() };
  const words = text.replace(/([a-z])([A-Z])/g, '$1 $2').split(/ in |[\s_,/-]+/);
  const lastWord = words.pop() ?? '';
  return isKnownUnit(lastWord)
    ? { name: words.join(' ') || text, qualifier: lastWord }
    : { name: text, qualifier: '' };
}
