import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ScalePressable } from '../../../../components/ui';
import { createThemedStyles, radius, sizes } from '../../../../theme';

interface ReminderBellProps {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function ReminderBell({
  isEnabled,
  onChange,
}: ReminderBellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScalePressable
      role="switch"
      aria-checked={isEnabled}
      accessibilityLabel={t('reminder.label')}
      onPress={() => onChange(!isEnabled)}
      style={[styles.bell, isEnabled && styles.enabledBell]}
    >
      <Icon
        icon={isEnabled ? BellRing : Bell}
        color={isEnabled ? 'accent' : 'foregroundSecondary'}
      />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bell: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.screenBackground,
  },
  enabledBell: { backgroundColor: colors.accentMuted },
}));
