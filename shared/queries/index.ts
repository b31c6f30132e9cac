export * from './apps';
export * from './assignments';
