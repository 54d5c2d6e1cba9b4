import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface LabelledGroupProps extends ViewProps {
  accessibilityLabel: string;
}

/** Static content that a screen reader reads as one sentence. It must contain no control. */
export function LabelledGroup(props: LabelledGroupProps): ReactElement {
  return <View accessible role="group" {...props} />;
}
