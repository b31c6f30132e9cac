export * from './generated/client';
export { UPLOAD_TIMEOUT_MS } from './http-client';
export * from './problem';
export * from './use-paged-query';
export * from './use-assignment';
