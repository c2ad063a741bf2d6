export * from './prices';
export * from './refunds';
export * from './schemas';
