import {
  DomainError,
  EMAIL_CATEGORIES,
  emailCategorySchema,
  type EmailCategory,
  type EmailSettingInput,
  type EmailSettings,
} from '@lendcrate/domain';
import type {ServiceContext} from '../../core/context';
import {saveEmailSetting, selectOptOuts} from './settingsQueries';

const SIGNATURE_PURPOSE = 'unsubscribe';

export async function getEmailSettings(
  {db}: ServiceContext,
  userId: string,
): Promise<EmailSettings> {
  const optOuts = await selectOptOuts(db, userId);
  return Object.fromEntries(
    EMAIL_CATEGORIES.map(category => [category, !optOuts.includes(category)]),
  ) as EmailSettings;
}

export async function updateEmailSetting(
  context: ServiceContext,
  userId: string,
  input: EmailSettingInput,
): Promise<EmailSettings> {
  await saveEmailSetting(context.db, userId, input);
  return getEmailSettings(context, userId);
}

/** The token can only switch off one category for one user, so it does not expire. */
export function createUnsubscribeToken(
  {secrets}: ServiceContext,
  userId: string,
  category: EmailCategory,
): string {
  const subject = `${userId}.${category}`;
  return `${subject}.${secrets.signText(SIGNATURE_PURPOSE, subject)}`;
}

export async function redeemUnsubscribeToken(
  {db, secrets}: ServiceContext,
  token: string,
): Promise<EmailSettingInput> {
  const [userId = '', category, signature = ''] = token.split('.');
  if (
    !secrets.verifySignature(
      SIGNATURE_PURPOSE,
      `${userId}.${category}`,
      signature,
    )
  ) {
    throw new DomainError('not_found', 'token has an invalid signature');
  }
  const setting = {
    category: emailCategorySchema.parse(category),
    isEnabled: false,
  };
  await saveEmailSetting(db, userId, setting);
  return setting;
}
