import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Avatar, CategoryIcon, IconCircle } from '@/components/common';
import type { WalletTransaction } from '@/domain/transactions/transaction';
import {
  getTransactionKind,
  type TransactionKind,
  type TransactionKindFields,
} from '@/domain/transactions/transactionKind';

/** Any other kind shows the icon of its category. */
const iconByKind: Partial<Record<TransactionKind, LucideIcon>> = {
  bonus: Award,
  commission: BadgePercent,
  wages: CalendarCheck,
  advance: Sunrise,
  cashback: Sparkles,
  cashback_return: Sparkles,
  refund: Undo2,
  dispute_credit: ShieldCheck,
  dispute_offset: ShieldCheck,
  shortfall_cover: LifeBuoy,
  shortfall_repayment: LifeBuoy,
};

interface TransactionIconProps {
  row: TransactionKindFields &
    Pick<WalletTransaction, 'category' | 'counterpartyName' | 'declineReason'>;
  size?: number;
}

export function TransactionIcon({ row, size }: TransactionIconProps): ReactElement {
  const icon = iconByKind[getTransactionKind(row)];
  const isMemberTransfer = row.type === 'p2p_in' || row.type === 'p2p_out';

  if (row.declineReason) return <IconCircle icon={Ban} tone="negative" size={size} />;
  if (icon) return <IconCircle icon={icon} size={size} />;
  if (isMemberTransfer && row.counterpartyName) {
    return <Avatar name={row.counterpartyName} variant="contact" size={size} />;
  }
  return <CategoryIcon category={row.category} size={size} />;
}
