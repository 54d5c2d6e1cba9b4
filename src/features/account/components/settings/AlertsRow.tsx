import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, SwitchRow } from '../../../../components/ui';
import type { PermissionStatus } from '../../../../services';
import { spacing } from '../../../../theme';

interface AlertsRowProps {
  isEnabled: boolean;
  permissionStatus: PermissionStatus | undefined;
  onChange: (isEnabled: boolean) => void;
  onRequestPermission: () => void;
}

export function AlertsRow({
  isEnabled,
  permissionStatus,
  onChange,
  onRequestPermission,
}: AlertsRowProps): ReactElement {
  const { t } = useTranslation('account');

  function toggleAlerts(value: boolean): void {
    onChange(value);
    if (value && permissionStatus === 'requestable') {
      onRequestPermission();
    }
  }

  return (
    <View>
      <SwitchRow
        icon={Bell}
        title={t('alerts.title')}
        value={isEnabled}
        onValueChange={toggleAlerts}
      />
      {isEnabled && permissionStatus && permissionStatus !== 'granted' && (
        <View style={styles.banner}>
          <Banner
            variant="warning"
            icon={BellOff}
            message={t('alerts.notificationsOff')}
            detail={t(`alerts.${permissionStatus}`)}
            onPress={onRequestPermission}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
