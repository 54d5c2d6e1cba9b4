import { useTheme } from '../theme';

/** The native-stack `statusBarStyle` that is legible on the theme's background. */
export function useStatusBarStyle(): 'light' | 'dark' {
  return useTheme().isDark ? 'light' : 'dark';
}
