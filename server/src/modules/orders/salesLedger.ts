import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { orderItems, orders, ticketRefunds } from '../../db/schema/orders.js';
import { SANDBOX_PROVIDER_SUFFIX } from './receiptVerifier.js';

const BATCH_ROW_COUNT = 2000;

export interface SalesPeriod {
  /** YYYY-MM-DD, inclusive, in timeZone. */
  firstDate: string;
  lastDate: string;
  timeZone: string;
}

/** The sale or refund of one product of one order. */
export type LedgerEntry = {
  /** DD/MM/YYYY and HH:MM:SS, in the period's time zone. */
  date: string;
  time: string;
  orderId: string;
  paymentRef: string;
  productId: string;
  productName: string;
  /** Negative for a refund. */
  qty: number;
  priceCents: number;
  currency: string;
};

/**
 * A refund of a whole order leaves out the tickets that were refunded before it, so that an order's
 * refunds never exceed its total. A granted order has no payment_ref, and so no entry.
 */
function buildLedgerQuery({ firstDate, lastDate, timeZone }: SalesPeriod): SQL {
  return sql`
    with sold_items as (
      select i.order_id, i.product_id, i.name ->> 'fr' as product_name, i.price_cents, i.qty,
        o.payment_ref, o.currency, o.paid_at, o.refunded_at, r.refunded_qty, r.tickets_refunded_at
      from ${orders} o
      join ${orderItems} i on i.order_id = o.id
      left join (
        select order_id, product_id, count(*)::int as refunded_qty, max(refunded_at) as tickets_refunded_at
        from ${ticketRefunds}
        group by order_id, product_id
      ) r on r.order_id = i.order_id and r.product_id = i.product_id
      where o.payment_ref not like ${`%${SANDBOX_PROVIDER_SUFFIX}:%`}
    )
    select to_char(entry.instant at time zone ${timeZone}, 'DD/MM/YYYY') as date,
      to_char(entry.instant at time zone ${timeZone}, 'HH24:MI:SS') as time,
      order_id as "orderId", payment_ref as "paymentRef", product_id as "productId",
      product_name as "productName", entry.qty, price_cents as "priceCents", currency
    from sold_items,
      lateral (values
        (paid_at, qty),
        (tickets_refunded_at, -refunded_qty),
        (refunded_at, coalesce(refunded_qty, 0) - qty)
      ) as entry (instant, qty)
    where entry.qty <> 0
      and entry.instant >= ${firstDate}::date::timestamp at time zone ${timeZone}
      and entry.instant < (${lastDate}::date + 1)::timestamp at time zone ${timeZone}
    order by entry.instant, order_id, product_id, entry.qty desc`;
}

/** Passes the period's entries to `consumeEntries`, oldest first, from one snapshot and in bounded memory. */
export function readSalesLedger(
  database: Database,
  period: SalesPeriod,
  consumeEntries: (entries: AsyncIterable<LedgerEntry>) => Promise<void>,
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.execute(
      sql`declare ledger no scroll cursor for ${buildLedgerQuery(period)}`,
    );

    async function* fetchEntries(): AsyncGenerator<LedgerEntry> {
      let rows: LedgerEntry[];
      do {
        ({ rows } = await transaction.execute<LedgerEntry>(
          sql.raw(`fetch ${BATCH_ROW_COUNT} from ledger`),
        ));
        yield* rows;
      } while (rows.length === BATCH_ROW_COUNT);
    }
    await consumeEntries(fetchEntries());
  });
}
