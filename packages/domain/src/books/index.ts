export * from './isbn';
export * from './schemas';
