import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../../components/ui';
import { radius } from '../../../theme';
import type { UnavailableStatus } from '../hooks/useTicketState';
import { MissingTicketMessage } from './MissingTicketMessage';
import { StorageErrorState } from './StorageErrorState';

interface UnavailableTicketProps {
  ticketId: string;
  status: UnavailableStatus;
  onClose: () => void;
  onRetry: () => void;
}

/** Rendered instead of a ticket that cannot be shown. */
export function UnavailableTicket({
  ticketId,
  status,
  onClose,
  onRetry,
}: UnavailableTicketProps): ReactElement {
  switch (status) {
    case 'notOnThisDevice':
      return <MissingTicketMessage ticketId={ticketId} onClose={onClose} />;
    case 'storageError':
      return <StorageErrorState onRetry={onRetry} />;
    case 'loading':
      return (
        <Skeleton>
          <SkeletonBlock height={260} borderRadius={radius.hero} />
        </Skeleton>
      );
  }
}
