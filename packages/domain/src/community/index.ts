export * from './feedbackSchemas';
export * from './messageSchemas';
export * from './noticeSchemas';
export * from './postSchemas';
export * from './ratings';
export * from './supportSchemas';
export * from './uploads';
export * from './uploadSchemas';
