// Chooses the icon of a place, so that a list row and a map marker agree.
import type { Category } from './categories';

/** A category's own icon covers every kind that is not listed here. */
const KINDS_BY_ICON = {
  bank: ['Bank', 'ATM'],
  bar: ['Bar', 'Brewery', 'Winery', 'Nightclub'],
  cafe: ['Cafe'],
  car: ['Car dealer', 'Car rental', 'Car wash'],
  charging: ['EV charging'],
  gym: ['Gym', 'Sports center'],
  health: ['Hospital', 'Clinic', 'Doctor', 'Dentist', 'Health care'],
  library: ['Library', 'Bookstore'],
  lodging: ['Hotel', 'Motel', 'Lodging'],
  museum: ['Museum', 'Art gallery'],
  pharmacy: ['Pharmacy'],
  post: ['Post office'],
  repair: ['Auto repair', 'Tire shop'],
  salon: ['Hair salon', 'Beauty salon'],
};

type KindIconName = keyof typeof KINDS_BY_ICON;
export type PlaceIconName = Category | KindIconName;

const ICON_NAMES_BY_KIND = new Map(
  Object.entries(KINDS_BY_ICON).flatMap(([iconName, kinds]) =>
    kinds.map(kind => [kind, iconName as KindIconName])
  )
);

export function getPlaceIconName(
  category: Category,
  kind: string = ''
): PlaceIconName {
  return ICON_NAMES_BY_KIND.get(kind) ?? category;
}
