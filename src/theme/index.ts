export { createThemedStyles } from './createThemedStyles';
export * from './tokens';
export { useTheme } from './useTheme';
