export * from './stored-value';
