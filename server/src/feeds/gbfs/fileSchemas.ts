import * as z from 'zod';

// Each schema accepts the 2.x and the 3.0 form of a field and returns one form.

const idSchema = z.union([z.string().min(1), z.number().transform(String)]);
const flagSchema = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean)]);
const countSchema = z.int().min(0);
const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

const timeMsSchema = z.union([
  z.number().transform(posixSeconds => posixSeconds * 1000),
  z.iso.datetime({ offset: true }).transform(Date.parse),
]);

const textSchema = z.union([
  z.string().trim(),
  z
    .array(z.object({ text: z.string().trim() }))
    .min(1)
    .transform(translations => translations[0].text),
]);

const rentalUrisSchema = z.object({
  android: z.string().nullish(),
  ios: z.string().nullish(),
  web: z.string().nullish(),
});

const pricingSegmentSchema = z.object({
  start: z.number(),
  end: z.number().nullish(),
  interval: z.number().min(0),
  rate: z.number(),
});

const feedListSchema = z.object({
  feeds: z.array(z.object({ name: z.string(), url: z.string() })),
});

export const discoverySchema = z.object({
  data: z.union([
    feedListSchema,
    z
      .record(z.string(), feedListSchema)
      .transform(feedListsByLanguage => Object.values(feedListsByLanguage)[0])
      .pipe(feedListSchema),
  ]),
});

export const envelopeSchema = z.object({
  last_updated: timeMsSchema,
  ttl: z.number(),
  data: z.record(z.string(), z.unknown()),
});

export const systemInformationSchema = z.object({
  name: textSchema,
  url: z.string().nullish(),
  phone_number: z.string().nullish(),
});

export const vehicleTypeSchema = z.object({
  vehicle_type_id: idSchema,
  form_factor: z.string(),
  propulsion_type: z.string().nullish(),
  name: textSchema.nullish(),
  make: textSchema.nullish(),
  model: textSchema.nullish(),
  return_constraint: z
    .enum(['free_floating', 'roundtrip_station', 'any_station', 'hybrid'])
    .nullish(),
  default_pricing_plan_id: idSchema.nullish(),
});

export const pricingPlanSchema = z.object({
  plan_id: idSchema,
  currency: z.string(),
  price: z.union([
    z.number(),
    z.string().min(1).transform(Number).pipe(z.number()),
  ]),
  per_min_pricing: z.array(pricingSegmentSchema).nullish(),
  per_km_pricing: z.array(pricingSegmentSchema).nullish(),
});

export const stationInformationSchema = z.object({
  station_id: idSchema,
  name: textSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  rental_uris: rentalUrisSchema.nullish(),
});

export const stationStatusSchema = z.object({
  station_id: idSchema,
  num_bikes_available: countSchema.nullish(),
  num_vehicles_available: countSchema.nullish(),
  vehicle_types_available: z
    .array(z.object({ vehicle_type_id: idSchema, count: countSchema }))
    .nullish(),
  num_docks_available: countSchema.nullish(),
  is_installed: flagSchema,
  is_renting: flagSchema,
  is_returning: flagSchema,
});

export const vehicleSchema = z.object({
  bike_id: idSchema.nullish(),
  vehicle_id: idSchema.nullish(),
  lat: latitudeSchema.nullish(),
  lon: longitudeSchema.nullish(),
  station_id: idSchema.nullish(),
  home_station_id: idSchema.nullish(),
  vehicle_type_id: idSchema.nullish(),
  pricing_plan_id: idSchema.nullish(),
  current_range_meters: z.number().nullish(),
  is_reserved: flagSchema,
  is_disabled: flagSchema,
  rental_uris: rentalUrisSchema.nullish(),
});

export type PricingPlanRow = z.infer<typeof pricingPlanSchema>;
export type PricingSegmentRow = z.infer<typeof pricingSegmentSchema>;
export type RentalUris = z.infer<typeof rentalUrisSchema>;
export type StationInformationRow = z.infer<typeof stationInformationSchema>;
export type StationStatusRow = z.infer<typeof stationStatusSchema>;
export type SystemInformation = z.infer<typeof systemInformationSchema>;
export type VehicleRow = z.infer<typeof vehicleSchema>;
export type VehicleTypeRow = z.infer<typeof vehicleTypeSchema>;
