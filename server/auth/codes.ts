import { randomInt } from 'node:crypto';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import type { Language } from '@pawmanac/core/settings/languages';
import type { ServerContext } from '../context';
import { hashText } from '../hash';
import { enforceHourlyLimit } from '../rateLimits/enforce';
import { composeCodeMail } from './codeMail';

interface CodeSubject {
  /** A code is valid only for the purpose that it was sent for. */
  purpose: string;
  email: string;
}

function hashSubject({ purpose, email }: CodeSubject): string {
  return hashText(`${purpose}:${email}`);
}

/** Mails a new code, which replaces the subject's earlier one. */
export async function sendCode(
  context: ServerContext,
  subject: CodeSubject,
  ipAddress: string,
  language: Language = 'en',
): Promise<void> {
  await enforceHourlyLimit(context, {
    name: 'codes per IP address',
    subject: ipAddress,
    maximum: LIMITS.signInCodesPerIpPerHour,
  });
  await enforceHourlyLimit(context, {
    name: 'codes per e-mail address',
    subject: subject.email,
    maximum: LIMITS.signInCodesPerAddressPerHour,
  });
  const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(LIMITS.signInCodeDigits, '0');
  await context.database.stores.auth.putCode({
    subjectHash: hashSubject(subject),
    codeHash: hashText(`${subject.email}:${code}`),
    expiresAt: new Date(context.getTime() + LIMITS.signInCodeLifetimeMs),
    guessCount: 0,
  });
  try {
    await context.mailer.sendMail({ to: subject.email, ...composeCodeMail(code, subject.purpose, language) });
  } catch (error) {
    context.logger.error({ code: (error as NodeJS.ErrnoException).code }, 'SMTP delivery failed');
    throw new AppError('unavailable', 'the SMTP server did not accept the message');
  }
}

/** Uses the code up, or throws `wrong_code`. */
export async function consumeCode(
  { database, getTime }: ServerContext,
  subject: CodeSubject,
  code: string,
): Promise<void> {
  const { auth } = database.stores;
  const stored = await auth.incrementGuesses(hashSubject(subject));
  const isUsable =
    stored && stored.guessCount <= LIMITS.signInCodeGuesses && stored.expiresAt.getTime() > getTime();
  if (!isUsable || !(await auth.deleteCode(stored.subjectHash, hashText(`${subject.email}:${code}`)))) {
    throw new AppError('wrong_code', 'code: incorrect, expired or already used');
  }
}
