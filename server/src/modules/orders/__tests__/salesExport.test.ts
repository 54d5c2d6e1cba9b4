import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createAppStoreApi } from '../../../../test/appStoreApi.js';
import { createGrantContext } from '../../../../test/grantContext.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { grantTickets } from '../../operator/ticketGrant.js';
import { refundOrder } from '../refund.js';
import { exportSales } from '../salesExport.js';

const { database } = await createTestDatabase();

async function exportPeriod(firstDate = '2027-01-01', lastDate = '2027-01-31') {
  const output = new PassThrough();
  const [summary, bytes] = await Promise.all([
    exportSales(
      database,
      { firstDate, lastDate, timeZone: 'Europe/Paris' },
      output,
    ),
    buffer(output),
  ]);
  const rows = parse(bytes, { bom: true, delimiter: ';', columns: true });
  return {
    ...summary,
    text: bytes.toString(),
    rows,
    amounts: rows.map(row => row.Montant),
  };
}

beforeEach(async () => {
  await database.execute(sql`truncate orders, payments cascade`);
});

it('writes a sale with a byte order mark, semicolons, decimal commas and CRLF', async () => {
  const api = await createAppStoreApi(database);
  await api.submitTransaction({ transactionId: '2000000123456789' });

  expect((await exportPeriod()).text).toBe(
    '\uFEFF"Date";"Heure";"Opération";"Commande";"Transaction";"Code produit";"Produit";"Quantité";"Prix unitaire";"Montant";"Devise"\r\n' +
      `"11/01/2027";"08:00:00";"Vente";"${api.order.id}";"app-store:2000000123456789";"single";"Ticket 1 voyage";"1";"1,50";"1,50";"EUR"\r\n`,
  );
});

it('writes the byte order mark and the header for a period without sales', async () => {
  expect((await exportPeriod()).text).toMatch(/^\uFEFF"Date";.*"Devise"\r\n$/);
});

it('includes whole days of the time zone, across a change of offset', async () => {
  const api = await createTicketingApi(database);
  for (const time of [
    '2027-02-28T22:59:59Z',
    '2027-02-28T23:00:00Z',
    '2027-03-31T21:59:59Z',
    '2027-03-31T22:00:00Z',
  ]) {
    api.clock.setTime(time);
    await api.buyTicket();
  }

  expect((await exportPeriod('2027-03-01', '2027-03-31')).rows).toMatchObject([
    { Date: '01/03/2027', Heure: '00:00:00' },
    { Date: '31/03/2027', Heure: '23:59:59' },
  ]);
});

it('writes a refund as a negative number, in the period of the refund', async () => {
  const api = await createTicketingApi(database);
  const { orderId } = await api.buyTicket('multi');

  await refundOrder(database, orderId, new Date('2027-02-02T10:00:00Z'));

  expect((await exportPeriod()).amounts).toEqual(['12,00']);
  expect((await exportPeriod('2027-02-01', '2027-02-28')).rows).toMatchObject([
    { Opération: 'Remboursement', Quantité: '-1', Montant: '-12,00' },
  ]);
});

it('does not count twice the tickets refunded before a store refund', async () => {
  const api = await createAppStoreApi(database);
  const { order } = await api.createOrder('single', 3);
  const transaction = { appAccountToken: order.id, quantity: 3 };
  await api.sendNotification('ONE_TIME_CHARGE', transaction);
  await api.activateTicket((await api.listTickets())[0].id);
  await refundOrder(database, order.id, new Date('2027-01-12'), {
    isPartialAllowed: true,
  });

  await api.sendNotification('REFUND', {
    ...transaction,
    revocationDate: Date.parse('2027-01-13'),
  });

  const { amounts, totalsByCurrency } = await exportPeriod();
  expect(amounts).toEqual(['4,50', '-3,00', '-1,50']);
  expect(totalsByCurrency.get('EUR')).toEqual({
    salesCents: 450,
    refundsCents: 450,
  });
});

it('leaves out unpaid orders, grants and test purchases on a production server', async () => {
  const sandboxAccounts: string[] = [];
  const api = await createAppStoreApi(database, sandboxAccounts);
  sandboxAccounts.push(api.user.email);
  await api.submitTransaction({ environment: 'Sandbox' });
  await api.createOrder();
  await grantTickets(createGrantContext(api), api.user.userId, {
    productId: 'single',
    qty: 1,
  });

  expect(await api.listTickets()).toHaveLength(2);
  expect((await exportPeriod()).rows).toEqual([]);
});

it('keeps the sale of a deleted account', async () => {
  const api = await createAppStoreApi(database);
  await api.submitTransaction();

  await api.deleteAccount();

  expect((await exportPeriod()).amounts).toEqual(['1,50']);
});

it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1', '=1+1";=2+2\n=3+3'])(
  'keeps the product name %j as text',
  async name => {
    const api = await createTicketingApi(database);
    api.region.products[0].name.fr = name;
    await api.buyTicket();

    expect((await exportPeriod()).rows).toMatchObject([
      { Produit: `'${name}` },
    ]);
  },
);

it('writes every row of a period larger than one batch', async () => {
  await database.execute(sql`
    with new_orders as (
      insert into orders (total_cents, currency, status, payment_ref, created_at, paid_at)
      select 150, 'EUR', 'paid', 'fake:' || number, '2027-01-11', '2027-01-11'
      from generate_series(1, 4500) as number
      returning id
    )
    insert into order_items (order_id, product_id, store_product_id, name, type, price_cents, trips, validity_min, qty)
    select id, 'single', 'single', '{"fr": "Ticket"}', 'single', 150, 1, 60, 1 from new_orders`);

  const { rows, totalsByCurrency } = await exportPeriod();

  expect(rows).toHaveLength(4500);
  expect(totalsByCurrency.get('EUR')).toEqual({
    salesCents: 675_000,
    refundsCents: 0,
  });
});
