import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps, MapViewProps } from '../../src/services';

// These draw nothing. A test finds them by testID, then reads their props or fires their events.

export function FakeMapView(props: MapViewProps): ReactElement {
  return <View testID="map" {...props} />;
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="dateTimePicker" {...props} />;
}
