import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import Ticket from 'lucide-react-native/icons/ticket';
import Tickets from 'lucide-react-native/icons/tickets';
import type { Schemas } from '../../../api/types';

export const PRODUCT_ICONS: Record<Schemas['ProductType'], LucideIcon> = {
  single: Ticket,
  multi: Tickets,
  day: Sun,
  month: CalendarDays,
};
