import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Fuel from 'lucide-react-native/icons/fuel';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { CategoryIcon } from '@/components/common';
import type { OfferIconName, PartnerOffer } from '@/domain/rewards/offer';

const iconByName: Record<OfferIconName, LucideIcon> = {
  coffee: Coffee,
  fuel: Fuel,
  clothing: Shirt,
};

export function OfferIcon({ offer, size }: { offer: PartnerOffer; size?: number }): ReactElement {
  const icon = offer.icon && iconByName[offer.icon];

  return <CategoryIcon category={offer.category} icon={icon} size={size} />;
}
