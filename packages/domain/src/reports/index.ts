export * from './auditActions';
export * from './months';
export * from './schemas';
