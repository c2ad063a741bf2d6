export * from './AppThemeProvider';
export * from './hooks';
export * from './layoutStyles';
export * from './navigationTheme';
export * from './tokens';
