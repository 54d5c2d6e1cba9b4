import type { Meta, StoryObj } from '@storybook/react';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import { StyleSheet, View } from 'react-native';
import { action } from 'storybook/actions';
import { lineFixtures } from '../../dev/fixtures/stops';
import { spacing } from '../theme';
import { Screen } from './layout';
import { DelayBadge, LineBadge, ModeIcon } from './transit';
import {
  Badge,
  Banner,
  Button,
  Card,
  Chip,
  IconButton,
  LinkButton,
  ListCard,
  ListRow,
  ListSkeleton,
  Quantity,
  SectionHeader,
  StarButton,
  StateMessage,
  Stepper,
  SwitchRow,
  Tabs,
  Text,
  TextField,
} from './ui';

const onPress = action('onPress');
const onChange = action('onChange');

const meta: Meta = {
  title: 'UI kit',
  decorators: [
    (Story, { name }) => (
      <Screen title={name}>
        <Story />
      </Screen>
    ),
  ],
};

export default meta;

export const Typography: StoryObj = {
  render: () => (
    <Card style={styles.column}>
      <Text variant="display">Display</Text>
      <Text variant="screenTitle">Screen title</Text>
      <Text variant="sheetTitle">Sheet title</Text>
      <Text variant="section">Section</Text>
      <Text variant="rowTitle">Row title</Text>
      <Text>Body</Text>
      <Text variant="label">Label</Text>
      <Text variant="secondary">Secondary</Text>
      <Text variant="caption">Caption</Text>
    </Card>
  ),
};

export const Buttons: StoryObj = {
  render: () => (
    <Card style={styles.column}>
      <Button label="Filled" icon={Ticket} onPress={onPress} />
      <Button label="Loading" isLoading onPress={onPress} />
      <Button label="Disabled" isDisabled onPress={onPress} />
      <Button label="Tinted" variant="tinted" onPress={onPress} />
      <Button label="Text" variant="text" onPress={onPress} />
      <Button label="Destructive" variant="destructive" onPress={onPress} />
      <View style={styles.row}>
        <Button label="Compact" isCompact onPress={onPress} />
        <IconButton
          icon={Bell}
          variant="neutral"
          accessibilityLabel="Alerts"
          onPress={onPress}
        />
        <StarButton isStarred accessibilityLabel="Remove" onPress={onPress} />
        <LinkButton label="Link" onPress={onPress} />
      </View>
    </Card>
  ),
};

export const Inputs: StoryObj = {
  render: () => (
    <Card style={styles.column}>
      <TextField label="Name" hint="Optional" />
      <TextField
        label="E-mail address"
        defaultValue="rider"
        errorMessage="Enter a complete address"
      />
      <View style={styles.row}>
        <Chip label="Now" icon={Clock} isSelected onPress={onPress} />
        <Chip label="Tomorrow" onPress={onPress} />
      </View>
      <Stepper
        label="Quantity"
        value={1}
        min={1}
        max={10}
        onChange={onChange}
      />
      <Tabs
        tabs={[
          { value: 'departAt', label: 'Depart at' },
          { value: 'arriveBy', label: 'Arrive by' },
        ]}
        selectedValue="departAt"
        onSelect={onChange}
      />
    </Card>
  ),
};

export const Rows: StoryObj = {
  render: () => (
    <>
      <SectionHeader title="Section" action={{ label: 'See all', onPress }} />
      <ListCard>
        <ListRow
          icon={Ticket}
          title="Pressable"
          subtitle="With a subtitle"
          onPress={onPress}
        />
        <ListRow
          leading={<ModeIcon mode="bike" />}
          title="Static"
          trailing={<Quantity value={3} unit="bikes" />}
        />
        <SwitchRow icon={Bell} title="Switch" value onValueChange={onChange} />
      </ListCard>
      <SectionHeader title="Loading" />
      <ListSkeleton rowCount={2} />
    </>
  ),
};

export const Statuses: StoryObj = {
  render: () => (
    <>
      <Card style={styles.row}>
        <LineBadge line={lineFixtures[1]} size="large" />
        <LineBadge line={lineFixtures.TER} />
        <Badge label="Best" tone="accent" />
        <Badge label="Cancelled" tone="error" />
        <DelayBadge delayMin={2} />
      </Card>
      <Banner variant="info" message="Information" detail="With a detail" />
      <Banner variant="success" message="Success" />
      <Banner variant="warning" message="Warning" onPress={onPress} />
      <Banner
        variant="error"
        message="Error"
        action={{ label: 'Try again', onPress }}
      />
      <Banner variant="offline" message="Offline" />
    </>
  ),
};

export const EmptyState: StoryObj = {
  render: () => (
    <StateMessage
      icon={Star}
      title="What happened"
      message="What to do about it."
      action={{ label: 'Next step', onPress }}
    />
  ),
};

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
