export * from './constants';
export * from './requestSchemas';
export * from './responseSchemas';
