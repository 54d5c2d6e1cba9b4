import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { resumeApp } from '../sharedState';
import { fetchFeeds, injectAlert, updateFeed } from './controlApi';
import { CheckboxField, Section, TextField } from './fields';

export function FeedSection(): ReactElement {
  const feeds = useQuery({ queryKey: ['feeds'], queryFn: fetchFeeds });
  const update = useMutation({
    mutationFn: updateFeed,
    onSuccess: resumeApp,
    onSettled: () => feeds.refetch(),
  });

  return (
    <Section title="Feed failures">
      {feeds.data?.map(({ id, isAvailable }) => (
        <CheckboxField
          key={id}
          label={`Fail the ${id} feed`}
          value={!isAvailable}
          onChange={isFailing => update.mutate({ id, isAvailable: !isFailing })}
        />
      ))}
      {update.error && <p role="alert">{update.error.message}</p>}
    </Section>
  );
}

export function AlertSection(): ReactElement {
  const [id, setId] = useState('roadworks');
  const [lineId, setLineId] = useState('bus:2');
  const [title, setTitle] = useState('Diverted by roadworks');
  const injection = useMutation({
    mutationFn: injectAlert,
    onSuccess: resumeApp,
  });

  return (
    <Section title="Alert">
      <TextField label="Alert id" value={id} onChange={setId} />
      <TextField label="Line id" value={lineId} onChange={setLineId} />
      <TextField label="Title" value={title} onChange={setTitle} />
      <button
        onClick={() => injection.mutate({ id, lineIds: [lineId], title })}
      >
        Inject alert
      </button>
      {injection.isSuccess && (
        <p role="status">Injected {injection.variables.id}.</p>
      )}
      {injection.error && <p role="alert">{injection.error.message}</p>}
    </Section>
  );
}
