import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStatusBarStyle } from '../../hooks/useStatusBarStyle';

/** White status bar content on the enclosing native-stack screen, whose top is blue. */
export function LightStatusBar(): null {
  const navigation = useNavigation();
  const themeStyle = useStatusBarStyle();

  useLayoutEffect(() => {
    navigation.setOptions({ statusBarStyle: 'light' });
    return () => navigation.setOptions({ statusBarStyle: themeStyle });
  }, [navigation, themeStyle]);

  return null;
}
