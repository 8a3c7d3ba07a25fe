import { LIMITS, MINUTE_MS } from '@pawmanac/core/limits';
import type { Language } from '@pawmanac/core/settings/languages';
import type { MailMessage } from '../mail/mailer';

export const CHANGE_EMAIL_PURPOSE = 'change-email';
export const DELETE_ACCOUNT_PURPOSE = 'delete-account';

const LIFETIME_MINUTES = LIMITS.signInCodeLifetimeMs / MINUTE_MS;

interface MailTemplate {
  subject: string;
  codePrefix: string;
  /** What the code confirms. A sign-in code has no such line. */
  noticeByPurpose: Partial<Record<string, string>>;
  footer: string;
}

const TEMPLATES: Record<Language, MailTemplate> = {
  en: {
    subject: 'Your Pawmanac code',
    codePrefix: 'Your Pawmanac code is',
    noticeByPurpose: {
      [CHANGE_EMAIL_PURPOSE]: 'Enter it in the app to make this your account’s e-mail address.',
      [DELETE_ACCOUNT_PURPOSE]: 'Entering it in the app deletes your account and your diary for good.',
    },
    footer: `It works once, for ${LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this message.`,
  },
  zh: {
    subject: '你的 Pawmanac 验证码',
    codePrefix: '你的 Pawmanac 验证码是',
    noticeByPurpose: {
      [CHANGE_EMAIL_PURPOSE]: '在应用中输入验证码，即可将账号邮箱更换为此地址。',
      [DELETE_ACCOUNT_PURPOSE]: '在应用中输入验证码后，你的账号和日记将被永久删除。',
    },
    footer: `验证码 ${LIFETIME_MINUTES} 分钟内有效，只能使用一次。如果不是你本人操作，请忽略这封邮件。`,
  },
};

export function composeCodeMail(code: string, purpose: string, language: Language): Omit<MailMessage, 'to'> {
  const { subject, codePrefix, noticeByPurpose, footer } = TEMPLATES[language];
  const paragraphs = [`${codePrefix} ${code}`, noticeByPurpose[purpose], footer].filter(Boolean);
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
}
