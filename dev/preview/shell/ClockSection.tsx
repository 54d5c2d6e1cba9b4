import { useMutation, useQuery } from '@tanstack/react-query';
import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';
import { SECOND_MS } from '../../../src/constants/time';
import { resumeApp, useServerClockStore } from '../sharedState';
import { fetchClock, updateClock } from './controlApi';
import { Section, TextField } from './fields';

/** Null is the real time. */
function setPhoneTime(time: string | null): void {
  const offsetMs = time === null ? 0 : Date.parse(time) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(`The time must be in ISO 8601, got "${time}"`);
  }
  useServerClockStore.setState({ offsetMs });
}

/** Moves the server's clock and the phone's together. */
export function ClockSection(): ReactElement {
  const [typedTime, setTypedTime] = useState('');
  const { data: clock, refetch } = useQuery({
    queryKey: ['clock'],
    queryFn: fetchClock,
    refetchInterval: SECOND_MS,
  });
  const update = useMutation({
    mutationFn: updateClock,
    // Before the response: the app would measure a difference between the two clocks as its own error.
    onMutate: setPhoneTime,
    onSuccess: () => refetch().then(resumeApp),
  });

  useEffect(() => {
    if (clock && !update.isPending) {
      useServerClockStore.setState({ offsetMs: clock.offsetMs });
    }
  }, [clock, update.isPending]);

  return (
    <Section title="Clock">
      {clock && (
        <>
          <p role="timer" aria-busy={update.isPending}>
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
