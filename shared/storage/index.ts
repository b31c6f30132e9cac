export * from './member-data';
export * from './stored-value';
