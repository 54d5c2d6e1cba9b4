import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getCurrentTimeMs } from '../../../store/clock';
import { ValidationSheet } from '../screens/ValidationSheet';
import { getValidationState } from '../utils/ticketState';
import { useWallet } from './useWallet';

interface TicketOpener {
  /** Shows the code of an active ticket. For any other ticket, opens `validationSheet` first. */
  openTicket: (ticketId: string) => void;
  openValidationSheet: (ticketId: string) => void;
  /** The calling screen must render it. */
  validationSheet: ReactElement | null;
}

export function useTicketOpener(): TicketOpener {
  const navigation = useNavigation();
  const tickets = useWallet().data?.tickets ?? [];
  const [sheetTicketId, setSheetTicketId] = useState<string | null>(null);

  function showCode(ticketId: string): void {
    setSheetTicketId(null);
    navigation.navigate('TicketValidation', { ticketId });
  }

  return {
    openTicket(ticketId) {
      const state = getValidationState(tickets, ticketId, getCurrentTimeMs());

      if (state.status === 'active') {
        showCode(ticketId);
      } else {
        setSheetTicketId(ticketId);
      }
    },
    openValidationSheet: setSheetTicketId,
    validationSheet:
      sheetTicketId === null ? null : (
        <ValidationSheet
          ticketId={sheetTicketId}
          onClose={() => setSheetTicketId(null)}
          onShowCode={showCode}
        />
      ),
  };
}
