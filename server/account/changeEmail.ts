import type { User } from '@pawmanac/core/accounts/user';
import { AppError } from '@pawmanac/core/errors';
import type { Language } from '@pawmanac/core/settings/languages';
import { updateUser } from '../auth/users';
import type { ServerContext } from '../context';
import type { MailMessage } from '../mail/mailer';

const NOTICES: Record<Language, (newEmail: string) => Omit<MailMessage, 'to'>> = {
  en: (newEmail) => ({
    subject: 'Your Pawmanac e-mail address was changed',
    text: `Your Pawmanac account now signs in with ${newEmail}.\n\nIf that wasn't you, open Profile on a device that is still signed in, choose "Sign out everywhere else", and change the address back.\n`,
  }),
  zh: (newEmail) => ({
    subject: '你的 Pawmanac 邮箱已更换',
    text: `你的 Pawmanac 账号现在使用 ${newEmail} 登录。\n\n如果不是你本人操作，请在仍处于登录状态的设备上打开“我的”，选择“退出其他设备”，再把邮箱改回来。\n`,
  }),
};

/** Moves the account to the verified `email`, and notifies the previous address. */
export async function changeEmail(
  context: ServerContext,
  user: User,
  email: string,
  language: Language,
): Promise<User> {
  if (await context.database.stores.auth.findUserByEmail(email))
    throw new AppError('conflict', 'email: an account with this address exists');
  const updated = await updateUser(context, user.id, { email });
  try {
    await context.mailer.sendMail({ to: user.email, ...NOTICES[language](email) });
  } catch {
    // The previous mailbox may no longer exist, which must not fail the change.
    context.logger.warn({ userId: user.id }, 'SMTP delivery to the previous address failed');
  }
  return updated;
}
