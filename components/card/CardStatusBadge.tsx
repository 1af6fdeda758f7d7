import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common';
import type { CardStatus } from '@/domain/card/card';

const appearanceByStatus = {
  inactive: { icon: Clock, tone: 'muted' },
  active: { icon: Check, tone: 'positive' },
  locked: { icon: Lock, tone: 'warning' },
  lost: { icon: Ban, tone: 'negative' },
  replaced: { icon: Ban, tone: 'muted' },
} as const;

export function CardStatusBadge({ status }: { status: CardStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge isAlert label={t(`card.status.${status}`)} {...appearanceByStatus[status]} />;
}
