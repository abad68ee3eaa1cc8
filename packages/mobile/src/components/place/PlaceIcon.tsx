// The icon of each category and kind, and the badge of a place in a list.
import {
  CATEGORY_COLORS,
  getPlaceIconName,
  PIN_COLOR,
  type Place,
  type PlaceIconName,
} from '@throughline/shared';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BookOpen from 'lucide-react-native/icons/book-open';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CarFront from 'lucide-react-native/icons/car-front';
import Coffee from 'lucide-react-native/icons/coffee';
import Cross from 'lucide-react-native/icons/cross';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Martini from 'lucide-react-native/icons/martini';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { IconBadge } from '../common/IconBadge';

export const PLACE_ICONS: Record<PlaceIconName, LucideIcon> = {
  restaurant: Utensils,
  gas: Fuel,
  grocery: ShoppingBasket,
  retail: ShoppingBag,
  service: BriefcaseBusiness,
  entertainment: Ticket,
  bank: DollarSign,
  bar: Martini,
  cafe: Coffee,
  car: CarFront,
  charging: Zap,
  gym: Dumbbell,
  health: Cross,
  library: BookOpen,
  lodging: BedDouble,
  museum: Landmark,
  pharmacy: Pill,
  post: Mail,
  repair: Wrench,
  salon: Scissors,
};

interface PlaceIconProps {
  place: Pick<Place, 'category' | 'kind'>;
  size?: number;
}

export function PlaceIcon({
  place: { category, kind },
  size,
}: PlaceIconProps): ReactNode {
  return (
    <IconBadge
      icon={category ? PLACE_ICONS[getPlaceIconName(category, kind)] : MapPin}
      backgroundColor={category ? CATEGORY_COLORS[category] : PIN_COLOR}
      size={size}
    />
  );
}
