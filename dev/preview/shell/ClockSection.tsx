import { useIsMutating, useQuery } from '@tanstack/react-query';
import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';
import { SECOND_MS } from '../../../src/constants/time';
import { resumeApp, useServerClockStore } from '../sharedState';
import { fetchClock } from './controlApi';
import { Section, TextField } from './fields';
import { CLOCK_KEY, useClockUpdate } from './useClockUpdate';

/** Moves the server's clock and the phone's together. */
export function ClockSection(): ReactElement {
  const [typedTime, setTypedTime] = useState('');
  const { data: clock } = useQuery({
    queryKey: CLOCK_KEY,
    queryFn: fetchClock,
    refetchInterval: SECOND_MS,
  });
  const update = useClockUpdate(resumeApp);
  const isUpdating = useIsMutating({ mutationKey: CLOCK_KEY }) > 0;

  useEffect(() => {
    if (clock && !isUpdating) {
      useServerClockStore.setState({ offsetMs: clock.offsetMs });
    }
  }, [clock, isUpdating]);

  return (
    <Section title="Clock">
      {clock && (
        <>
          <p role="timer" aria-busy={isUpdating}>
            {moment.parseZone(clock.time).format('dddd D MMMM YYYY, HH:mm')}
          </p>
          <div className="buttons">
            <button onClick={() => update.mutate(clock.nextWeekdayMorning)}>
              Weekday morning
            </button>
            <button onClick={() => update.mutate(null)}>Real time</button>
          </div>
        </>
      )}
      <TextField
        label="Time (ISO 8601)"
        value={typedTime}
        onChange={setTypedTime}
      />
      <button onClick={() => update.mutate(typedTime)}>Set time</button>
      {update.error && <p role="alert">{update.error.message}</p>}
    </Section>
  );
}
