import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, ScalePressable, Text } from '../components/ui';
import { TabList } from '../components/ui/TabList';
import { useStyles } from './TabBar.styles';

const ICON_SIZE = 24;
/** Five labels fit a 360 pt screen up to this scale. iOS shows a larger one on a long press. */
const MAX_LABEL_SCALE = 1.15;

const TABS = [
  { routeName: 'PlanTab', labelKey: 'tabs.plan', icon: Route },
  { routeName: 'Nearby', labelKey: 'tabs.nearby', icon: MapPin },
  { routeName: 'Tickets', labelKey: 'tabs.tickets', icon: Ticket },
  { routeName: 'Favourites', labelKey: 'tabs.favourites', icon: Star },
  { routeName: 'Account', labelKey: 'tabs.account', icon: CircleUserRound },
] as const;

interface TabBarViewProps {
  selectedRouteName: string;
  onSelect: (routeName: string) => void;
}

export function TabBarView({
  selectedRouteName,
  onSelect,
}: TabBarViewProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { bottom: paddingBottom } = useSafeAreaInsets();

  return (
    <TabList style={[styles.bar, { paddingBottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const label = t(labelKey);
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'foregroundMuted';

        return (
          <ScalePressable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            style={styles.tab}
            onPress={() => onSelect(routeName)}
          >
            <Icon icon={icon} color={color} size={ICON_SIZE} />
            <Text
              variant="caption"
              color={color}
              weight={isSelected ? 'bold' : 'medium'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
          </ScalePressable>
        );
      })}
    </TabList>
  );
}
