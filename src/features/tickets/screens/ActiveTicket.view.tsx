import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Header,
  LightStatusBar,
  ScreenScrollView,
} from '../../../components/layout';
import {
  AnnouncedBanner,
  Button,
  Entrance,
  Icon,
  IconText,
  LabelledGroup,
  Text,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { getCurrentTimeMs } from '../../../store/clock';
import { lightTheme } from '../../../theme';
import { formatClockTime, formatLongDate } from '../../../utils/dateFormat';
import { joinPhrases } from '../../../utils/textJoin';
import { CountdownText } from '../components/Countdown';
import { RunningClock } from '../components/RunningClock';
import { TicketHeadline } from '../components/TicketHeadline';
import { TicketQrCode } from '../components/TicketQrCode';
import { TravellerPager } from '../components/TravellerPager';
import { ValidityPeriod } from '../components/ValidityPeriod';
import { Wave } from '../components/Wave';
import { WrongClockBanner } from '../components/WrongClockBanner';
import { useSelectedTraveller } from '../hooks/useSelectedTraveller';
import {
  getTripsLeft,
  listExpiredTravellers,
  type ActivationDetails,
} from '../utils/ticketState';
import { formatActiveTitle, formatUntil } from '../utils/ticketText';
import type { DeviceKey } from '../wallet/types';
import { styles } from './ActiveTicket.styles';

interface ActiveTicketViewProps {
  /** Of one ticket, oldest first. Never empty. */
  travellers: ActivationDetails[];
  deviceKey: DeviceKey;
  hasSyncFailed: boolean;
  isClockWrong: boolean;
  onAddTraveller: () => void;
  onClose: () => void;
}

/** The screen shown to an inspector. The clock and the waves prove that it is not a screenshot. */
export function ActiveTicketView({
  travellers,
  deviceKey,
  hasSyncFailed,
  isClockWrong,
  onAddTraveller,
  onClose,
}: ActiveTicketViewProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket } = travellers[0];
  const expiredTravellers = listExpiredTravellers(
    travellers[0],
    getCurrentTimeMs(),
  );
  const isSyncDelayed =
    hasSyncFailed && travellers.some(({ isSynced }) => !isSynced);

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Wave height="42%" periodMs={9000} phase={0.1} />
      <Wave height="21%" periodMs={5000} phase={0.75} />
      <Header
        isOnFill
        title={ticket.networkName ?? ticket.productName}
        onClose={onClose}
      />
      <ScreenScrollView contentStyle={styles.content}>
        <RunningClock />
        {expiredTravellers.length > 0 && (
          <AnnouncedBanner
            variant="warning"
            message={t('travellers.expired', {
              count: expiredTravellers.length,
              time: formatClockTime(expiredTravellers[0].expiresAtMs),
            })}
          />
        )}
        <CodeCard travellers={travellers} deviceKey={deviceKey} />
        {isClockWrong && <WrongClockBanner />}
        {getTripsLeft(ticket) > 0 ? (
          <Button
            icon={UserPlus}
            label={t('travellers.add')}
            onPress={onAddTraveller}
            style={styles.addButton}
          />
        ) : (
          <Text variant="rowTitle" color="onFill" align="center">
            {t('active.instruction')}
          </Text>
        )}
        {isSyncDelayed && (
          <View style={styles.note}>
            <IconText
              icon={CloudOff}
              text={t('active.unsynced')}
              color="onFill"
            />
          </View>
        )}
      </ScreenScrollView>
    </View>
  );
}

function CodeCard({
  travellers,
  deviceKey,
}: Pick<ActiveTicketViewProps, 'travellers' | 'deviceKey'>): ReactElement {
  const { t } = useTranslation('tickets');
  const { travellerIndex, selectTraveller } = useSelectedTraveller(travellers);
  const traveller = travellers[travellerIndex];
  const { ticket } = traveller;
  const travellerCount = travellers.length;
  // With large text the headline goes under the code, which must fit without scrolling.
  const isLargeText = useIsLargeText();
  const headline = (
    <TicketHeadline ticket={ticket} travellerCount={travellerCount} />
  );

  function buildSpokenState({ expiresAtMs }: ActivationDetails): string {
    return t('active.spokenState', {
      name: formatActiveTitle({ ticket, travellerCount }, joinPhrases),
      until: formatUntil(expiresAtMs, getCurrentTimeMs(), formatLongDate),
    });
  }

  // The first traveller's expiry is the time until which the whole group is valid.
  useAnnouncement(buildSpokenState(travellers[0]));

  return (
    <Entrance style={styles.card}>
      <LabelledGroup
        accessibilityLabel={buildSpokenState(traveller)}
        style={styles.status}
      >
        <Icon icon={CircleCheck} color="onFill" size={22} />
        <CountdownText
          activation={traveller}
          textKey="active.valid"
          variant="section"
        />
      </LabelledGroup>
      {!isLargeText && headline}
      <TicketQrCode activation={traveller} deviceKey={deviceKey} />
      {travellerCount > 1 && (
        <TravellerPager
          travellers={travellers}
          travellerIndex={travellerIndex}
          onSelect={selectTraveller}
        />
      )}
      {isLargeText && headline}
      <ValidityPeriod
        startLabel={t('active.validatedAt')}
        startMs={traveller.activatedAtMs}
        endMs={traveller.expiresAtMs}
        ticketId={ticket.id}
        colors={lightTheme.colors}
      />
    </Entrance>
  );
}
