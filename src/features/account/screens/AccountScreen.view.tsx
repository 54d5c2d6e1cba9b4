import Accessibility from 'lucide-react-native/icons/accessibility';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { version } from '../../../../package.json';
import type { Schemas } from '../../../api/types';
import { Screen } from '../../../components/layout';
import {
  ListCard,
  ListRow,
  SectionHeader,
  SwitchRow,
  Text,
} from '../../../components/ui';
import type { PermissionStatus } from '../../../services';
import type { Settings } from '../../../store/settings';
import { AlertsRow } from '../components/settings/AlertsRow';
import { ContactCard } from '../components/settings/ContactCard';
import { ExpiredSessionCard } from '../components/settings/ExpiredSessionCard';
import { SignInCard } from '../components/settings/SignInCard';
import { SpeechRateRow } from '../components/settings/SpeechRateRow';
import type { SessionStatus } from '../hooks/useSessionStatus';
import { styles } from './AccountScreen.styles';

export type AccountModalName =
  'language' | 'signOut' | 'otherDevices' | 'deletion';

interface AccountScreenViewProps {
  sessionStatus: SessionStatus;
  user: Schemas['User'] | undefined;
  settings: Settings;
  notificationPermission: PermissionStatus | undefined;
  isSpeaking: boolean;
  onChangeSettings: (changes: Partial<Settings>) => void;
  onNavigate: (
    routeName:
      | 'SignIn'
      | 'ContactDetails'
      | 'PurchaseHistory'
      | 'Help'
      | 'Privacy'
      | 'Attributions',
  ) => void;
  onOpenModal: (name: AccountModalName) => void;
  onRequestNotifications: () => void;
  onToggleSample: () => void;
}

export function AccountScreenView(props: AccountScreenViewProps): ReactElement {
  const { t } = useTranslation('account');
  const { sessionStatus, user, onNavigate } = props;

  return (
    // The key scrolls back to the top card when the session changes.
    <Screen key={sessionStatus} title={t('title')}>
      {sessionStatus === 'guest' && (
        <SignInCard onSignIn={() => onNavigate('SignIn')} />
      )}
      {(sessionStatus === 'expired' || sessionStatus === 'ended') && (
        <ExpiredSessionCard
          reason={sessionStatus}
          onSignIn={() => onNavigate('SignIn')}
        />
      )}
      {sessionStatus === 'signedIn' && (
        <ContactCard user={user} onPress={() => onNavigate('ContactDetails')} />
      )}
      <AccessibilitySection {...props} />
      <PrivacySection {...props} />
      <View style={styles.footer}>
        {sessionStatus !== 'guest' && <SessionActions {...props} />}
        <Text variant="caption" color="foregroundMuted" align="center">
          {t('version', { version })}
        </Text>
      </View>
    </Screen>
  );
}

function AccessibilitySection({
  settings,
  isSpeaking,
  onChangeSettings,
  onOpenModal,
  onToggleSample,
}: AccountScreenViewProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <>
      <SectionHeader title={t('sections.accessibility')} />
      <ListCard>
        <SwitchRow
          icon={Accessibility}
          title={t('stepFreeDefault')}
          value={settings.stepFreeDefault}
          onValueChange={stepFreeDefault =>
            onChangeSettings({ stepFreeDefault })
          }
        />
        <SpeechRateRow
          rate={settings.speechRate}
          isSpeaking={isSpeaking}
          onChange={speechRate => onChangeSettings({ speechRate })}
          onToggleSample={onToggleSample}
        />
        <ListRow
          icon={Languages}
          title={t('language.title')}
          subtitle={t(`language.${settings.language}`)}
          onPress={() => onOpenModal('language')}
        />
      </ListCard>
    </>
  );
}

function PrivacySection({
  sessionStatus,
  settings,
  notificationPermission,
  onChangeSettings,
  onNavigate,
  onRequestNotifications,
}: AccountScreenViewProps): ReactElement {
  const { t } = useTranslation('account');
  const isSignedIn = sessionStatus === 'signedIn';

  return (
    <>
      <SectionHeader
        title={t(isSignedIn ? 'sections.ticketsAndPrivacy' : 'sections.about')}
      />
      <ListCard>
        {isSignedIn && (
          <ListRow
            icon={ReceiptText}
            title={t('purchaseHistory')}
            onPress={() => onNavigate('PurchaseHistory')}
          />
        )}
        {isSignedIn && (
          <AlertsRow
            isEnabled={settings.alertsEnabled}
            permissionStatus={notificationPermission}
            onChange={alertsEnabled => onChangeSettings({ alertsEnabled })}
            onRequestPermission={onRequestNotifications}
          />
        )}
        <ListRow
          icon={LifeBuoy}
          title={t('help.title')}
          onPress={() => onNavigate('Help')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => onNavigate('Privacy')}
        />
        <ListRow
          icon={BookOpenText}
          title={t('attributions.title')}
          onPress={() => onNavigate('Attributions')}
        />
      </ListCard>
    </>
  );
}

function SessionActions({
  sessionStatus,
  onOpenModal,
}: AccountScreenViewProps): ReactElement {
  const { t } = useTranslation('account');

  return (
    <ListCard>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        trailing={null}
        onPress={() => onOpenModal('signOut')}
      />
      {sessionStatus === 'signedIn' && (
        <ListRow
          icon={Smartphone}
          title={t('otherDevices.action')}
          trailing={null}
          onPress={() => onOpenModal('otherDevices')}
        />
      )}
      {sessionStatus === 'signedIn' && (
        <ListRow
          icon={Trash}
          tone="error"
          title={t('deletion.action')}
          titleColor="error"
          trailing={null}
          onPress={() => onOpenModal('deletion')}
        />
      )}
    </ListCard>
  );
}
