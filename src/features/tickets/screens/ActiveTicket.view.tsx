import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Header,
  LightStatusBar,
  ScreenScrollView,
} from '../../../components/layout';
import {
  Entrance,
  Icon,
  IconText,
  LabelledGroup,
  Text,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getCurrentTimeMs } from '../../../store/clock';
import { lightTheme } from '../../../theme';
import { formatLongDate } from '../../../utils/dateFormat';
import { CountdownText } from '../components/Countdown';
import { RunningClock } from '../components/RunningClock';
import { TicketQrCode } from '../components/TicketQrCode';
import { ValidityPeriod } from '../components/ValidityPeriod';
import { Wave } from '../components/Wave';
import { WrongClockBanner } from '../components/WrongClockBanner';
import type { ActivationDetails } from '../utils/ticketState';
import { formatTripNumber, formatUntil } from '../utils/ticketText';
import type { DeviceKey } from '../wallet/types';
import { styles } from './ActiveTicket.styles';

interface ActiveTicketViewProps {
  activation: ActivationDetails;
  deviceKey: DeviceKey;
  /** True once an attempt to sync the activation has failed. */
  isSyncDelayed: boolean;
  isClockWrong: boolean;
  onClose: () => void;
}

/** The screen shown to an inspector. The clock and the waves prove that it is not a screenshot. */
export function ActiveTicketView({
  activation,
  deviceKey,
  isSyncDelayed,
  isClockWrong,
  onClose,
}: ActiveTicketViewProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket, activatedAtMs, expiresAtMs } = activation;
  const tripNumber = formatTripNumber(activation);
  const spokenState = t('active.spokenState', {
    name: ticket.productName,
    until: formatUntil(expiresAtMs, getCurrentTimeMs(), formatLongDate),
  });

  useAnnouncement(spokenState);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Wave height="42%" periodMs={9000} phase={0.1} />
      <Wave height="21%" periodMs={5000} phase={0.75} />
      <Header isOnFill title={ticket.productName} onClose={onClose} />
      <ScreenScrollView contentStyle={styles.content}>
        <RunningClock />
        <Entrance style={styles.card}>
          <LabelledGroup accessibilityLabel={spokenState} style={styles.status}>
            <Icon icon={CircleCheck} color="onFill" size={22} />
            <CountdownText
              activation={activation}
              textKey="active.valid"
              variant="section"
            />
          </LabelledGroup>
          <TicketQrCode activation={activation} deviceKey={deviceKey} />
          <ValidityPeriod
            startLabel={t('active.validatedAt')}
            startMs={activatedAtMs}
            endMs={expiresAtMs}
            colors={lightTheme.colors}
          />
        </Entrance>
        {isClockWrong && <WrongClockBanner />}
        <View style={styles.notes}>
          <Text variant="rowTitle" color="onFill" align="center">
            {t('active.instruction')}
          </Text>
          {tripNumber !== null && (
            <Text variant="secondary" color="onFill">
              {tripNumber}
            </Text>
          )}
          {isSyncDelayed && (
            <IconText
              icon={CloudOff}
              text={t('active.unsynced')}
              color="onFill"
            />
          )}
        </View>
      </ScreenScrollView>
    </View>
  );
}
