import type {Locale} from '@lendcrate/domain';
import type {Mail} from '../../gateways/Mailer';

type Template = (code: string, lifetimeMinutes: number) => Omit<Mail, 'to'>;

export const signInMailTemplates: Record<Locale, Template> = {
  en: (code, lifetimeMinutes) => ({
    subject: `${code} is your Lendcrate code`,
    text: `Your Lendcrate sign-in code is ${code}.\n\nIt works once, for the next ${lifetimeMinutes} minutes. If you didn't ask for it, you can ignore this email.`,
  }),
  ja: (code, lifetimeMinutes) => ({
    subject: `Lendcrate のログインコード: ${code}`,
    text: `Lendcrate のログインコードは ${code} です。\n\n${lifetimeMinutes}分以内に1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。`,
  }),
};
