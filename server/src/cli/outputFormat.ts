import { DateTime } from 'luxon';

export function formatAmount(cents: number, currency: string): string {
  return `${(cents / 100).toFixed(2)} ${currency}`;
}

export function formatTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(
    'yyyy-MM-dd HH:mm',
  );
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatItems(
  items: { productId: string; qty: number }[],
): string {
  return items.map(({ productId, qty }) => `${qty} × ${productId}`).join(', ');
}
