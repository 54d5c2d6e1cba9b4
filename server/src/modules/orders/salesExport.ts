import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify';
import type { Database } from '../../db/database.js';
import {
  readSalesLedger,
  type LedgerEntry,
  type SalesPeriod,
} from './salesLedger.js';

export interface SalesTotal {
  salesCents: number;
  refundsCents: number;
}

export interface SalesSummary {
  rowCount: number;
  totalsByCurrency: Map<string, SalesTotal>;
}

/** What Excel and LibreOffice expect in a French locale. */
const CSV_OPTIONS: Options = {
  bom: true,
  delimiter: ';',
  record_delimiter: 'windows',
  // LibreOffice can also split at commas and tabs, except inside quotes.
  quoted: true,
  escape_formulas: true,
  header: true,
  columns: {
    date: 'Date',
    time: 'Heure',
    operation: 'Opération',
    orderId: 'Commande',
    paymentRef: 'Transaction',
    productId: 'Code produit',
    productName: 'Produit',
    qty: 'Quantité',
    priceCents: 'Prix unitaire',
    amountCents: 'Montant',
    currency: 'Devise',
  },
  cast: {
    number: (value, { column }) =>
      column === 'qty'
        ? String(value)
        : (value / 100).toFixed(2).replace('.', ','),
  },
};

/** Writes the period's sales and refunds to `output` as CSV, and ends it. */
export async function exportSales(
  database: Database,
  period: SalesPeriod,
  output: Writable,
): Promise<SalesSummary> {
  const summary: SalesSummary = { rowCount: 0, totalsByCurrency: new Map() };

  function addToSummary(currency: string, amountCents: number): void {
    const total = summary.totalsByCurrency.get(currency) ?? {
      salesCents: 0,
      refundsCents: 0,
    };
    total[amountCents < 0 ? 'refundsCents' : 'salesCents'] +=
      Math.abs(amountCents);
    summary.totalsByCurrency.set(currency, total);
    summary.rowCount++;
  }

  async function* createRows(
    entries: AsyncIterable<LedgerEntry>,
  ): AsyncGenerator<object> {
    for await (const entry of entries) {
      const amountCents = entry.qty * entry.priceCents;
      addToSummary(entry.currency, amountCents);
      yield {
        ...entry,
        amountCents,
        operation: entry.qty < 0 ? 'Remboursement' : 'Vente',
      };
    }
  }

  await readSalesLedger(database, period, entries =>
    pipeline(createRows(entries), stringify(CSV_OPTIONS), output),
  );
  return summary;
}
