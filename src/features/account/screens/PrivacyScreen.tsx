import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../types/navigation';
import { PrivacyScreenView } from './PrivacyScreen.view';

export function PrivacyScreen({
  navigation,
}: RootScreenProps<'Privacy'>): ReactElement {
  return <PrivacyScreenView onBack={navigation.goBack} />;
}
