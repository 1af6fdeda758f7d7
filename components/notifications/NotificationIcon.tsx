import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { IconCircle } from '@/components/common';
import type { StatusTone } from '@/constants/theme';
import type { NotificationEvent, NotificationKind } from '@/domain/notifications/notification';

export const iconByNotificationKind: Record<NotificationKind, LucideIcon> = {
  pay_available: Sunrise,
  deposit: HandCoins,
  payday: CalendarCheck,
  purchase: CreditCard,
  decline: Ban,
  transfer_received: ArrowDownLeft,
  etransfer_outcome: Send,
  cashback: Sparkles,
  support_reply: MessagesSquare,
  dispute_outcome: ShieldCheck,
};

function getTone(event: NotificationEvent): StatusTone {
  switch (event.kind) {
    case 'purchase':
      return 'muted';
    case 'decline':
      return 'negative';
    case 'transfer_received':
      return 'positive';
    case 'etransfer_outcome':
      return event.outcome === 'completed' ? 'positive' : 'warning';
    case 'dispute_outcome':
      return event.outcome === 'approved' ? 'positive' : 'warning';
    default:
      return 'accent';
  }
}

export function NotificationIcon({ event }: { event: NotificationEvent }): ReactElement {
  return <IconCircle icon={iconByNotificationKind[event.kind]} tone={getTone(event)} />;
}
