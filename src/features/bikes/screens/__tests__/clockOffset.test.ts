import { screen } from '@testing-library/react-native';
import { regionFixture } from '../../../../../dev/fixtures/region';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { advanceTime, publicApiMock } from '../../../../../dev/testing';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { publicClient } from '../../../../api/clients';
import { MINUTE_MS } from '../../../../constants/time';
import {
  listBookingPosts,
  mockBookingApi,
  openForm,
  openHeldBooking,
} from './bookingDriver';

describe.each([30, -30])(
  'at 08:12, with a clock offset of %d min',
  offsetMin => {
    beforeEach(async () => {
      mockBookingApi();
      jest.setSystemTime(FIXTURE_NOW.getTime() + offsetMin * MINUTE_MS);
      publicApiMock
        .onGet('/region')
        .reply(200, regionFixture, { date: FIXTURE_NOW.toUTCString() });
      await publicClient.get('/region');
    });

    it('counts down to 08:25 in server time', async () => {
      await openHeldBooking();

      await advanceTime(12_000);

      expect(screen.getByText('12:48')).toBeOnTheScreen();
    });

    it('shows the end of the hold in server time before confirming', async () => {
      await openForm();

      expect(
        await screen.findByLabelText('Held until 08:27'),
      ).toBeOnTheScreen();
    });

    it('does not rewind the countdown when a response is slow', async () => {
      await openForm();
      await pressControl('Confirm booking');

      publicApiMock.onGet('/region').reply(() => {
        jest.setSystemTime(Date.now() + MINUTE_MS);
        return [200, regionFixture, { date: FIXTURE_NOW.toUTCString() }];
      });
      await publicClient.get('/region');
      await advanceTime(1000);

      expect(screen.getByText(/^11:\d\d$/)).toBeOnTheScreen();
    });

    it('sends startAt in server time', async () => {
      await openForm();

      await pressControl('In 10 minutes', 'radio');
      await pressControl('Confirm booking');

      expect(listBookingPosts()[0].data).toContain(
        '"startAt":"2027-01-11T07:22',
      );
    });
  },
);
