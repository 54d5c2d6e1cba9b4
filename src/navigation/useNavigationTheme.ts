import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';

export function useNavigationTheme(): typeof DefaultTheme {
  const { colors, isDark } = useTheme();

  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.screenBackground,
        card: colors.cardBackground,
      },
    };
  }, [colors, isDark]);
}
