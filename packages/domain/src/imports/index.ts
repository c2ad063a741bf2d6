export * from './numbers';
export * from './parseResult';
