import { z } from 'zod';
import { emailField, nameField } from '../entities/fields';
import { LIMITS } from '../limits';
import { LANGUAGES } from '../settings/languages';

/** Accepts a code as pasted from a mail: with spaces, or in full-width digits. */
const signInCodeField = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/\s/g, ''))
  .length(LIMITS.signInCodeDigits);

/** Other users see this name, and autofill can put the e-mail address in its field. */
const displayNameField = nameField.refine((name) => !/\S@[\w-]+\.\w/.test(name), {
  error: 'must not contain an e-mail address',
  params: { translationKey: 'validation.containsEmail' },
});

/** The language of the mail; English if absent. */
const languageField = z.enum(LANGUAGES).optional();

export const codeRequestSchema = z.object({ email: emailField, language: languageField });
export const verifyRequestSchema = z.object({ email: emailField, code: signInCodeField });
export const profileSchema = z.object({ displayName: displayNameField });
export const deletionCodeRequestSchema = z.object({ language: languageField });
export const confirmationSchema = z.object({ code: signInCodeField });
export const emailChangeSchema = verifyRequestSchema.extend({ language: languageField });
