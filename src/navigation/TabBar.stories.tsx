import type { Meta, StoryObj } from '@storybook/react';
import { StyleSheet, View } from 'react-native';
import { action } from 'storybook/actions';
import { TabBarView } from './TabBar.view';

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
});

const meta = {
  title: 'App/Tab bar',
  component: TabBarView,
  args: { selectedRouteName: 'PlanTab', onSelect: action('onSelect') },
  render: props => (
    <View style={styles.screen}>
      <TabBarView {...props} />
    </View>
  ),
} satisfies Meta<typeof TabBarView>;

export default meta;

export const PlanSelected: StoryObj<typeof meta> = {};

export const FavouritesSelected: StoryObj<typeof meta> = {
  args: { selectedRouteName: 'Favourites' },
};
