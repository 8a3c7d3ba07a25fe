import { z } from 'zod';
import { emailField, nameField } from '../entities/fields';
import { LIMITS } from '../limits';

/** Accepts a code as pasted from a mail: with spaces, or in full-width digits. */
const signInCodeField = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/\s/g, ''))
  .length(LIMITS.signInCodeDigits);

export const codeRequestSchema = z.object({ email: emailField });
export const verifyRequestSchema = z.object({ email: emailField, code: signInCodeField });
export const profileSchema = z.object({ displayName: nameField });
