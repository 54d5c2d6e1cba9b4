import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import type { HelpRequest } from '../../../types/help';
import { buildPhoneUrl } from '../../../utils/operatorUrl';

const CONTACT_TYPES = ['phone', 'email', 'url'] as const;

export interface SupportContact {
  type: (typeof CONTACT_TYPES)[number];
  /** The number or the address, as the region file writes it. */
  value: string;
}

export function listSupportContacts(
  support: Schemas['SupportContacts'],
): SupportContact[] {
  return CONTACT_TYPES.flatMap(type => {
    const value = support[type];
    return value === null ? [] : { type, value };
  });
}

function formatMailSubject({ topic, reference }: Partial<HelpRequest>): string {
  const title = i18n.t(
    topic ? `account:help.topics.${topic}.title` : 'account:help.title',
  );
  return [i18n.t('appName'), title, reference?.value]
    .filter(Boolean)
    .join(' - ');
}

/** A mail link has the topic and the reference of `request` in its subject. */
export function buildContactUrl(
  { type, value }: SupportContact,
  request: Partial<HelpRequest>,
): string {
  switch (type) {
    case 'phone':
      return buildPhoneUrl(value);
    case 'email':
      return `mailto:${value}?subject=${encodeURIComponent(formatMailSubject(request))}`;
    case 'url':
      return value;
  }
}
