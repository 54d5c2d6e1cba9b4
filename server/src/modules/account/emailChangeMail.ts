import type { Language } from '../../model/language.js';
import type { Mail } from '../../mail/mailer.js';
import { renderMailParts } from '../../mail/mailLayout.js';

const TEXTS = {
  en: {
    heading: 'Your Rivelac e-mail address was changed',
    introduction:
      'Your Rivelac account now uses another e-mail address. This one no longer signs in to it.',
    advice:
      'If you did not make this change, contact your transport network’s customer service now: the app lists it under Account, then Help. If one of your phones is still signed in, open Account, choose “Sign out other phones”, then change the address back.',
    footer: 'If you made this change, there is nothing more to do.',
  },
  fr: {
    heading: 'Votre adresse e-mail Rivelac a été modifiée',
    introduction:
      'Votre compte Rivelac utilise désormais une autre adresse e-mail. Celle-ci ne permet plus de vous y connecter.',
    advice:
      'Si ce n’est pas vous, contactez sans attendre le service client de votre réseau de transport, indiqué dans l’application sous Compte, puis Aide. Si l’un de vos téléphones est encore connecté, ouvrez Compte, choisissez « Déconnecter les autres téléphones », puis rétablissez votre adresse.',
    footer: 'Si c’est bien vous, vous n’avez rien à faire.',
  },
};

/** Omits the new address, because someone else may now read `previousEmail`. */
export function buildEmailChangeMail(
  previousEmail: string,
  language: Language,
): Mail {
  return {
    to: previousEmail,
    subject: TEXTS[language].heading,
    ...renderMailParts(TEXTS[language], language),
  };
}
