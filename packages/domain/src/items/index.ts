export * from './defaults';
export * from './folderPaths';
export * from './folderSchemas';
export * from './folderTree';
export * from './hashtags';
export * from './limits';
export * from './schemas';
