export type * from './interfaces';
export { ServicesContext, useServices } from './ServicesContext';
