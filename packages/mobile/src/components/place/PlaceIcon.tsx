// The icon of each category, and the badge of a place in a list.
import { CATEGORY_COLORS, PIN_COLOR, type Category } from '@throughline/shared';
import type { LucideIcon } from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { IconBadge } from '../common/IconBadge';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  restaurant: Utensils,
  gas: Fuel,
  grocery: ShoppingBasket,
  retail: ShoppingBag,
  service: Wrench,
  entertainment: Ticket,
};

interface PlaceIconProps {
  category: Category | undefined;
  size?: number;
}

export function PlaceIcon({ category, size }: PlaceIconProps): ReactNode {
  return (
    <IconBadge
      icon={category ? CATEGORY_ICONS[category] : MapPin}
      backgroundColor={category ? CATEGORY_COLORS[category] : PIN_COLOR}
      size={size}
    />
  );
}
