import { DateTime, Duration } from 'luxon';
import type { users } from '../../db/schema/users.js';
import type { Mail } from '../../mail/mailer.js';
import { renderMailParts, type MailRow } from '../../mail/mailLayout.js';
import type { Language } from '../../model/language.js';
import type { Region } from '../../region/regionSchema.js';
import {
  serializeOrder,
  type OrderItemRecord,
  type OrderRecord,
} from '../orders/orderQueries.js';

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

const TEXTS = {
  en: {
    heading: 'Payment receipt',
    subject: 'Your Rivelac receipt',
    introduction: 'Thank you for your purchase of public transport tickets.',
    advice:
      'Keep this receipt as proof of payment, for example to be refunded by your employer. It is not a ticket: validate yours in the app before you board.',
    sandboxAdvice:
      'This was a test purchase. Nothing was charged, so it is not proof of payment.',
    footer: 'For any question, quote the order reference to customer service.',
    network: 'Network',
    name: 'Customer',
    email: 'Account',
    paidAt: 'Paid on',
    total: 'Total paid',
    orderId: 'Order reference',
    paymentRef: 'Store transaction',
    unitPrice: 'at',
    validity: 'valid for',
    tripValidity: 'each trip valid for',
  },
  fr: {
    heading: 'Justificatif de paiement',
    subject: 'Votre justificatif Rivelac',
    introduction: 'Merci pour votre achat de titres de transport en commun.',
    advice:
      'Conservez ce justificatif, par exemple pour un remboursement par votre employeur. Ce n’est pas un titre de transport\u00A0: validez votre ticket dans l’application avant de monter.',
    sandboxAdvice:
      'Il s’agit d’un achat de test. Rien n’a été débité\u00A0: ce message ne prouve aucun paiement.',
    footer:
      'Pour toute question, indiquez la référence de la commande au service client.',
    network: 'Réseau',
    name: 'Client',
    email: 'Compte',
    paidAt: 'Payé le',
    total: 'Total payé',
    orderId: 'Référence de la commande',
    paymentRef: 'Transaction de la boutique',
    unitPrice: 'à',
    validity: 'validité',
    tripValidity: 'validité par voyage',
  },
};

export type ReceiptRegion = Pick<Region, 'name' | 'timeZone' | 'support'>;

interface ReceiptData {
  order: OrderRecord;
  user: Pick<typeof users.$inferSelect, 'email' | 'displayName'>;
  region: ReceiptRegion;
  language: Language;
}

function formatPrice(
  cents: number,
  currency: string,
  language: Language,
): string {
  return (cents / 100).toLocaleString(LOCALES[language], {
    style: 'currency',
    currency,
  });
}

function formatValidity(validityMin: number, language: Language): string {
  return Duration.fromObject(
    { minutes: validityMin },
    { locale: LOCALES[language] },
  )
    .shiftTo('days', 'hours', 'minutes')
    .toHuman({ showZeros: false });
}

function buildItemRow(
  { name, qty, priceCents, trips, validityMin }: OrderItemRecord,
  { order: { currency }, language }: ReceiptData,
): MailRow {
  const texts = TEXTS[language];
  const unitPrice = `${texts.unitPrice} ${formatPrice(priceCents, currency, language)}`;
  const validity = `${trips > 1 ? texts.tripValidity : texts.validity} ${formatValidity(validityMin, language)}`;

  return {
    label: `${qty} × ${name[language]} ${unitPrice} (${validity})`,
    value: formatPrice(priceCents * qty, currency, language),
  };
}

function formatFooter({ region, language }: ReceiptData): string {
  const { phone, email, url } = region.support ?? {};
  const contacts = [phone, email, url].filter(Boolean).join(' · ');

  return `${TEXTS[language].footer} ${contacts}`.trimEnd();
}

export function buildReceiptMail(data: ReceiptData): Mail {
  const { order, user, region, language } = data;
  const texts = TEXTS[language];
  const paidAt = DateTime.fromJSDate(order.paidAt ?? order.createdAt, {
    zone: region.timeZone,
  }).setLocale(LOCALES[language]);
  // The store charges in the currency of the payer's account, which may not be the order's.
  const { totalCents, currency } =
    serializeOrder(order, language).charge ?? order;
  const total = formatPrice(totalCents, currency, language);

  const partyRows = [
    { label: texts.network, value: region.name },
    { label: texts.name, value: user.displayName },
    { label: texts.email, value: user.email },
    { label: texts.paidAt, value: paidAt.toFormat('DDD, HH:mm') },
  ];
  const amountRows = [
    ...order.items.map(item => buildItemRow(item, data)),
    { label: texts.total, value: total, isEmphasized: true },
  ];
  const referenceRows = [
    { label: texts.orderId, value: order.id },
    { label: texts.paymentRef, value: order.paymentRef ?? '' },
  ];

  return {
    id: `receipt-${order.id}`,
    to: user.email,
    subject: `${texts.subject} · ${total} · ${paidAt.toFormat('DDD')}`,
    ...renderMailParts(
      {
        heading: texts.heading,
        introduction: texts.introduction,
        tables: [partyRows, amountRows, referenceRows].map(rows =>
          rows.filter(row => row.value !== ''),
        ),
        advice: order.payment?.isSandbox ? texts.sandboxAdvice : texts.advice,
        footer: formatFooter(data),
      },
      language,
    ),
  };
}
