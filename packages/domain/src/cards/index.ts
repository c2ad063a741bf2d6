export * from './idleTimeout';
export * from './links';
export * from './scannedCodes';
export * from './schemas';
export * from './sheets';
