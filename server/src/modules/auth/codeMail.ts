import type { Language } from '../../model/language.js';
import type { Mail } from '../../mail/mailer.js';
import { renderMailParts } from '../../mail/mailLayout.js';
import { CODE_LIFETIME_MINUTES, type CodeScope } from './emailCodes.js';

interface PurposeText {
  subjectSuffix: string;
  heading: string;
  introduction: string;
}

interface SharedText {
  advice: string;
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
      introduction: 'Enter this code in the Rivelac app to sign in.',
    },
    emailChange: {
      subjectSuffix: 'is your Rivelac confirmation code',
      heading: 'Confirm your new address',
      introduction:
        'Enter this code in the Rivelac app to use this e-mail address for your account.',
    },
  },
  fr: {
    signIn: {
      subjectSuffix: 'est votre code de connexion Rivelac',
      heading: 'Votre code de connexion',
      introduction:
        'Saisissez ce code dans l’application Rivelac pour vous connecter.',
    },
    emailChange: {
      subjectSuffix: 'est votre code de confirmation Rivelac',
      heading: 'Confirmez votre nouvelle adresse',
      introduction:
        'Saisissez ce code dans l’application Rivelac pour associer cette adresse e-mail à votre compte.',
    },
  },
};

const SHARED_TEXTS: Record<Language, SharedText> = {
  en: {
    advice: `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    footer:
      'If you did not ask for this code, you can ignore this message. Nothing happens without it.',
  },
  fr: {
    advice: `Il est à usage unique et expire dans ${CODE_LIFETIME_MINUTES} minutes. Ne le communiquez à personne.`,
    footer:
      'Si vous n’avez pas demandé ce code, vous pouvez ignorer ce message. Sans lui, rien ne se passera.',
  },
};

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
    ...renderMailParts({ ...texts, code }, language),
  };
}
