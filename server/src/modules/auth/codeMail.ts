import type { Language } from '../../language.js';
import type { Mail } from '../../mail/mailer.js';
import { CODE_LIFETIME_MINUTES, type CodeScope } from './emailCodes.js';

interface PurposeText {
  subjectSuffix: string;
  heading: string;
  instruction: string;
}

interface SharedText {
  validity: string;
  footer: string;
}

const PURPOSE_TEXTS: Record<
  Language,
  Record<CodeScope['purpose'], PurposeText>
> = {
  en: {
    signIn: {
      subjectSuffix: 'is your Rivelac sign-in code',
      heading: 'Your sign-in code',
      instruction: 'Enter this code in the Rivelac app to sign in.',
    },
    emailChange: {
      subjectSuffix: 'is your Rivelac confirmation code',
      heading: 'Confirm your new address',
      instruction:
        'Enter this code in the Rivelac app to use this e-mail address for your account.',
    },
  },
  fr: {
    signIn: {
      subjectSuffix: 'est votre code de connexion Rivelac',
      heading: 'Votre code de connexion',
      instruction:
        'Saisissez ce code dans l’application Rivelac pour vous connecter.',
    },
    emailChange: {
      subjectSuffix: 'est votre code de confirmation Rivelac',
      heading: 'Confirmez votre nouvelle adresse',
      instruction:
        'Saisissez ce code dans l’application Rivelac pour associer cette adresse e-mail à votre compte.',
    },
  },
};

const SHARED_TEXTS: Record<Language, SharedText> = {
  en: {
    validity: `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    footer:
      'If you did not ask for this code, you can ignore this message. Nothing happens without it.',
  },
  fr: {
    validity: `Il est à usage unique et expire dans ${CODE_LIFETIME_MINUTES} minutes. Ne le communiquez à personne.`,
    footer:
      'Si vous n’avez pas demandé ce code, vous pouvez ignorer ce message. Sans lui, rien ne se passera.',
  },
};

/** Every interpolated value is a constant or a generated code, so none needs escaping. */
function renderHtml(
  { heading, instruction, validity, footer }: PurposeText & SharedText,
  code: string,
  language: Language,
): string {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${heading}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F1F3F5;color:#1A1A1A;font:16px/24px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:28px 24px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:16px">
      <p style="margin:0 0 20px;color:#1344FF;font-size:18px;font-weight:700">Rivelac</p>
      <h1 style="margin:0 0 8px;font-size:22px;line-height:30px">${heading}</h1>
      <p style="margin:0">${instruction}</p>
      <p style="margin:20px 0;padding:16px;background:#EDF2FF;border-radius:12px;color:#1344FF;font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>
      <p style="margin:0 0 16px">${validity}</p>
      <p style="margin:0;color:#4B5563;font-size:13px;line-height:18px">${footer}</p>
    </div>
  </body>
</html>`;
}

export function buildCodeMail(
  { purpose, email }: CodeScope,
  code: string,
  language: Language,
): Mail {
  const texts = {
    ...PURPOSE_TEXTS[language][purpose],
    ...SHARED_TEXTS[language],
  };

  return {
    to: email,
    // The code comes first, so that it is readable in a notification preview.
    subject: `${code} ${texts.subjectSuffix}`,
    text: [texts.instruction, code, texts.validity, texts.footer].join('\n\n'),
    html: renderHtml(texts, code, language),
  };
}
