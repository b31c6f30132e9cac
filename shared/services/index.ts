export type * from './billing';
export type * from './images';
export type * from './installed-check';
export type * from './push-service';
export type * from './services';
export { ServicesContext, useServices } from './services-context';
