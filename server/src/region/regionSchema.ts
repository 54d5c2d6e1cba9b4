import { IANAZone } from 'luxon';
import * as z from 'zod';

const idSchema = z
  .string()
  .regex(/^[\w-]{1,40}$/, 'must be 1 to 40 letters, digits, "_" or "-"');
/** An http(s) URL, or a path relative to the region file. */
const sourceSchema = z.string().min(1);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const centsSchema = z.int().min(0).max(1_000_000);

const fareSchema = z.union(
  [
    z.strictObject({ productId: idSchema }),
    z.strictObject({
      baseCents: centsSchema,
      centsPerKm: centsSchema.default(0),
    }),
  ],
  'must have either productId, or baseCents and an optional centsPerKm as integers',
);

/** Names an environment variable, so that the dataset, which stores the region, holds no secret. */
const requestHeaderSchema = z.strictObject({
  origin: z
    .string()
    .refine(
      value => /^https?:/.test(value) && URL.parse(value)?.origin === value,
      'must be a scheme and a host without a path, such as https://api.example.org',
    ),
  name: z
    .string()
    .regex(/^[\w-]+$/, 'must be a header name, such as X-Api-Key'),
  valueVariable: z
    .string()
    .regex(
      /^[A-Z_][A-Z0-9_]*$/,
      'must be the name of an environment variable, such as BUS_API_KEY',
    ),
});

const transitFeedSchema = z.strictObject({
  id: idSchema,
  gtfsSource: sourceSchema,
  tripUpdatesUrl: httpUrlSchema.optional(),
  vehiclePositionsUrl: httpUrlSchema.optional(),
  alertsUrl: httpUrlSchema.optional(),
  requestHeaders: z.array(requestHeaderSchema).optional(),
  /** Overrides route_type for every route of the feed. */
  mode: z.literal('carpool').optional(),
  /** Keeps route types 712 and 713, for a network whose school services are open to all. */
  includeSchoolRoutes: z.boolean().optional(),
  /** A product sold in the app, or the tariff of one leg. Absent when the price is unknown. */
  fare: fareSchema.optional(),
});

const gbfsFeedSchema = z.strictObject({
  id: idSchema,
  url: httpUrlSchema,
  requestHeaders: z.array(requestHeaderSchema).optional(),
});

const taxiSchema = z.strictObject({
  name: z.string().min(1),
  phone: z.string().min(1),
  url: httpUrlSchema.optional(),
  baseCents: centsSchema,
  centsPerKm: centsSchema,
  pickupDelayMin: z.int().min(0),
});

const supportSchema = z
  .strictObject({
    phone: z
      .string()
      .regex(
        /^\+?(?:[\s().-]*\d){3,16}$/,
        'must be one telephone number, such as +33 4 65 71 00 00',
      )
      .optional(),
    email: z
      .email('must be an e-mail address, such as help@example.org')
      .optional(),
    url: httpUrlSchema.optional(),
  })
  .refine(
    ({ phone, email, url }) => phone ?? email ?? url,
    'must have at least one of phone, email and url',
  );

const productSchema = z.strictObject({
  id: idSchema,
  name: z.strictObject({ en: z.string().min(1), fr: z.string().min(1) }),
  type: z.enum(['single', 'multi', 'day', 'month']),
  priceCents: centsSchema,
  trips: z.int().min(1).max(255),
  validityMin: z.int().min(1).max(1_000_000),
  storeProductId: z.string().min(1),
});

const attributionSchema = z.strictObject({
  name: z.string().min(1),
  licence: z.string().optional(),
  url: httpUrlSchema.optional(),
});

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(item => item.id)).size === items.length;
}

export const regionSchema = z
  .strictObject({
    name: z.string().min(1),
    timeZone: z
      .string()
      .refine(
        IANAZone.isValidZone,
        'must be an IANA time zone, such as Europe/Paris',
      ),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as EUR'),
    boundarySource: sourceSchema,
    osmSource: sourceSchema,
    elevationSource: sourceSchema.optional(),
    transitFeeds: z.array(transitFeedSchema).min(1),
    gbfsFeeds: z.array(gbfsFeedSchema).default([]),
    carpoolStopsSource: sourceSchema.optional(),
    ticketOutletsSource: sourceSchema.optional(),
    taxi: taxiSchema.optional(),
    /** The customer service that users contact. */
    support: supportSchema.optional(),
    products: z
      .array(productSchema)
      .refine(hasUniqueIds, 'product ids must be unique')
      .default([]),
    /** URL schemes of operators' apps that GBFS rental_uris may use, besides https and tel. */
    operatorUrlSchemes: z
      .array(
        z
          .string()
          .regex(
            /^[a-z][a-z0-9+.-]*$/,
            'must be a lower-case URL scheme, without "://"',
          ),
      )
      .default([]),
    attributions: z.array(attributionSchema).default([]),
  })
  .refine(
    region => hasUniqueIds([...region.transitFeeds, ...region.gbfsFeeds]),
    'ids must be unique across transitFeeds and gbfsFeeds',
  )
  .superRefine(({ transitFeeds, products }, context) => {
    transitFeeds.forEach(({ fare }, feedIndex) => {
      if (
        fare &&
        'productId' in fare &&
        !products.some(product => product.id === fare.productId)
      ) {
        context.addIssue({
          code: 'custom',
          path: ['transitFeeds', feedIndex, 'fare', 'productId'],
          message: `no product has the id "${fare.productId}"`,
        });
      }
    });
  });

export type Region = z.infer<typeof regionSchema>;
export type TransitFeedConfig = Region['transitFeeds'][number];
export type GbfsFeedConfig = Region['gbfsFeeds'][number];
export type ProductConfig = Region['products'][number];
