export * from './account';
export * from './api.schemas';
