export * from './generated/client';
export { UPLOAD_TIMEOUT_MS } from './http-client';
export * from './invalidate-topics';
export * from './problem';
export * from './use-paged-query';
