import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { buildWalletTicket } from '../../../../../dev/fixtures/walletTickets';
import { MINUTE_MS } from '../../../../constants/time';
import { useClockStore } from '../../../../store/clock';
import { getTimeLeftMs, listActivations } from '../ticketState';

it.each([
  ['was already fast', 120, 120, 60],
  ['was fast and is corrected', 120, 0, 60],
  ['was slow and is corrected', -120, 0, 60],
  ['is set back', 0, -120, 60],
  ['is set forward', 0, 61, -1],
])(
  "times a new 60-minute activation when the device's clock %s",
  (_description, activationOffsetMin, currentOffsetMin, expectedMin) => {
    const [activation] = listActivations([
      buildWalletTicket({ activationTimes: [FIXTURE_NOW.toISOString()] }),
    ]);
    useClockStore.setState({ clockOffsetMs: currentOffsetMin * MINUTE_MS });

    const timeLeftMs = getTimeLeftMs(
      { ...activation, clockOffsetMs: activationOffsetMin * MINUTE_MS },
      FIXTURE_NOW.getTime(),
    );

    expect(timeLeftMs / MINUTE_MS).toBe(expectedMin);
  },
);
