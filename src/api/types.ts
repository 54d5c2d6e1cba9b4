import type { components, operations } from './schema';

export type Schemas = components['schemas'];

export type QueryParameters<OperationId extends keyof operations> = NonNullable<
  operations[OperationId]['parameters']['query']
>;
