import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import type { Action } from '../components/ui';
import type { HelpRequest } from '../types/help';

/** The "Get help" action of a state that the user cannot resolve in the app. */
export function useHelpAction(request: HelpRequest): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    label: t('actions.getHelp'),
    icon: LifeBuoy,
    onPress: () => navigation.navigate('Help', request),
  };
}
