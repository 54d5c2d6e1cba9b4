import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AnnouncedBanner,
  Button,
  Card,
  Divider,
  IconText,
  ListRow,
} from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { spacing, useTheme } from '../../../theme';
import { getTripsLeft } from '../utils/ticketState';
import { describeTicket } from '../utils/ticketText';
import type { ActivationRequest } from '../wallet/activateTicket';
import type { WalletTicket } from '../wallet/types';
import { PRODUCT_ICONS } from './productIcons';
import { StepperRow } from './StepperRow';
import { ValidityPeriod } from './ValidityPeriod';
import { WrongClockBanner } from './WrongClockBanner';

export interface ValidationFormProps {
  /** Has at least one trip left. */
  ticket: WalletTicket;
  activeTravellerCount: number;
  /** Offered to a group that needs more trips than `ticket` has. */
  ticketWithMoreTrips?: WalletTicket;
  isActivating: boolean;
  isClockWrong: boolean;
  onActivate: (request: ActivationRequest) => void;
  onChooseTicket: (ticketId: string) => void;
}

/** The period that a validation made now would give, and for a multi-trip ticket the number of travellers. */
export function ValidationForm({
  ticket,
  activeTravellerCount,
  ticketWithMoreTrips,
  isActivating,
  isClockWrong,
  onActivate,
  onChooseTicket,
}: ValidationFormProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const nowMs = useCurrentTime(MINUTE_MS).getTime();
  const [chosenCount, setChosenCount] = useState(1);

  const tripsLeft = getTripsLeft(ticket);
  // A sync can lower tripsLeft while the form is open.
  const travellerCount = Math.min(chosenCount, tripsLeft);
  const isMultiTrip = ticket.trips > 1;
  const isAddition = activeTravellerCount > 0;

  function getConfirmLabel(): string {
    if (isAddition) {
      return t('travellers.confirmAddition', { count: travellerCount });
    }
    return travellerCount === 1
      ? t('validation.confirm')
      : t('travellers.confirm', { count: travellerCount });
  }

  return (
    <>
      {isClockWrong && <WrongClockBanner />}
      <Card hasPadding={false}>
        <ListRow
          icon={PRODUCT_ICONS[ticket.productType]}
          tone="accent"
          title={ticket.productName}
          subtitle={describeTicket(ticket)}
        />
        {isMultiTrip && (
          <>
            <Divider />
            <StepperRow
              label={t(
                isAddition ? 'travellers.additionLabel' : 'travellers.label',
              )}
              hint={t('travellers.tripsUsed', { count: travellerCount })}
              value={travellerCount}
              max={tripsLeft}
              onChange={setChosenCount}
            />
          </>
        )}
        <ValidityPeriod
          startLabel={t('validation.startsAt')}
          startMs={nowMs}
          endMs={nowMs + ticket.validityMin * MINUTE_MS}
          colors={colors}
        />
      </Card>
      {isMultiTrip && travellerCount === tripsLeft && (
        <AnnouncedBanner
          variant="info"
          message={t('travellers.lastTrips', { count: tripsLeft })}
          detail={t('travellers.lastTripsDetail')}
          action={
            ticketWithMoreTrips && {
              label: t('travellers.useOtherTicket', {
                count: getTripsLeft(ticketWithMoreTrips),
              }),
              onPress: () => onChooseTicket(ticketWithMoreTrips.id),
            }
          }
        />
      )}
      <View style={styles.hint}>
        <IconText
          icon={Timer}
          text={t(isAddition ? 'travellers.additionHint' : 'validation.hint')}
        />
      </View>
      <Button
        icon={Check}
        label={getConfirmLabel()}
        isDisabled={isClockWrong}
        isLoading={isActivating}
        onPress={() => onActivate({ travellerCount, activeTravellerCount })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xs },
});
