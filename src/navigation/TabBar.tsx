import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { GuidanceBar } from '../features/guidance';
import { TabBarView } from './TabBar.view';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedRouteName = state.routes[state.index].name;

  function selectTab(routeName: string): void {
    const target = state.routes.find(route => route.name === routeName)?.key;
    // A nested stack listens for tabPress to return to its first screen.
    const event = navigation.emit({
      type: 'tabPress',
      target,
      canPreventDefault: true,
    });

    if (routeName !== selectedRouteName && !event.defaultPrevented) {
      navigation.navigate(routeName);
    }
  }

  return (
    <View onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}>
      <GuidanceBar onPress={() => navigation.navigate('Guidance')} />
      <TabBarView selectedRouteName={selectedRouteName} onSelect={selectTab} />
    </View>
  );
}
