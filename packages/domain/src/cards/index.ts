export * from './links';
export * from './schemas';
export * from './sheets';
