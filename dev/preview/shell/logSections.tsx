import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDeviceLogStore, type DeviceEventType } from '../../fakes/deviceLog';
import { fetchMail } from './controlApi';
import { Section } from './fields';

const INBOX_POLL_INTERVAL_MS = 1000;

export function InboxSection(): ReactElement {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['mail'],
    queryFn: fetchMail,
    refetchInterval: INBOX_POLL_INTERVAL_MS,
  });

  return (
    <Section title="Inbox">
      {isError && <p>The development server is unreachable.</p>}
      {messages.length === 0 ? (
        <p>Sign-in codes arrive here.</p>
      ) : (
        <ul tabIndex={0}>
          {messages.map(({ to, subject, text }, index) => (
            <li key={messages.length - index}>
              <p>{to}</p>
              <details>
                <summary>{subject}</summary>
                <p>{text}</p>
              </details>
            </li>
          ))}
        </ul>
      )}
    </Section>
  );
}

interface DeviceLogSectionProps {
  title: string;
  types: DeviceEventType[];
}

/** Lists the events of `types`, newest first. Absent until there is one. */
export function DeviceLogSection({
  title,
  types,
}: DeviceLogSectionProps): ReactElement | null {
  const events = useDeviceLogStore().events.filter(event =>
    types.includes(event.type),
  );

  if (events.length === 0) {
    return null;
  }

  return (
    <Section title={title}>
      <ul tabIndex={0}>
        {events
          .map((event, index) => <li key={index}>{event.text}</li>)
          .reverse()}
      </ul>
    </Section>
  );
}
