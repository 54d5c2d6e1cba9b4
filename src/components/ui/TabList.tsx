import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS ignores the roles "tablist" and "tab", and Android rejects "tabbar".
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Has screen readers announce its children as tabs, so view flattening must keep them inside it. */
export function TabList(props: ViewProps): ReactElement {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
