import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pill from 'lucide-react-native/icons/pill';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';

import type { Category } from '@/domain/categories';
import { useTheme } from '@/hooks/common/useTheme';

import { IconCircle } from './IconCircle';

const iconByCategory: Record<Category, LucideIcon> = {
  groceries: ShoppingBasket,
  dining: Utensils,
  transport: BusFront,
  shopping: ShoppingBag,
  bills: ReceiptText,
  health: Pill,
  entertainment: Clapperboard,
  travel: Plane,
  cash: Banknote,
  other: Shapes,
  income: HandCoins,
  transfer: Send,
};

interface CategoryIconProps {
  category: Category;
  /** Replaces the category's icon, and keeps its colour. */
  icon?: LucideIcon;
  size?: number;
}

export function CategoryIcon({
  category,
  icon = iconByCategory[category],
  size,
}: CategoryIconProps): ReactElement {
  const { colors } = useTheme();
  // Income has the accent tint, like the icons of the other credits.
  const color = category === 'income' ? undefined : colors.category[category];

  return <IconCircle icon={icon} color={color} size={size} />;
}
