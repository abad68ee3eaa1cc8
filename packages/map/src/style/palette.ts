// The map's colours. A colour is an expression of the `colorScheme` global
// state, so a change of scheme repaints the map without reloading its style.
import {
  CATEGORIES,
  CATEGORY_LABEL_COLORS,
  type ColorScheme,
} from '@throughline/shared';
import type { ExpressionSpecification } from 'maplibre-gl';

/** `[light, dark]`. */
export const PALETTE = {
  land: ['#F4F3F0', '#1F2329'],
  park: ['#D3EBC9', '#1F3329'],
  reserve: ['#E1EDD7', '#1F2B27'],
  sand: ['#F1ECDD', '#26282A'],
  campus: ['#F0EBDF', '#27282B'],
  hospital: ['#F6E8E6', '#2B252C'],
  commercial: ['#F6F0E5', '#24262B'],
  airport: ['#E9EBF0', '#232934'],
  runway: ['#D3D7E0', '#363E4B'],
  water: ['#A9D5F5', '#16304A'],
  dryWater: ['#D5E6F1', '#1B2A3A'],
  building: ['#E6E4DF', '#2A2F37'],
  buildingOutline: ['#DAD7D0', '#323841'],
  countryBoundary: ['#A79FB3', '#757088'],
  stateBoundary: ['#C6C0CE', '#4B4B5C'],

  street: ['#FFFFFF', '#39404A'],
  distantStreet: ['#E2E1DE', '#2C323A'],
  streetCasing: ['#DFDEDB', '#1F2329'],
  arterial: ['#FFFFFF', '#4D5663'],
  distantArterial: ['#C9CBD1', '#3F4752'],
  arterialCasing: ['#C9CBD1', '#1B1F24'],
  freeway: ['#B7C0CE', '#69778C'],
  distantFreeway: ['#A6B1C3', '#59667A'],
  freewayCasing: ['#929EB2', '#1B1F24'],
  rail: ['#C4C4C8', '#434A55'],
  ferry: ['#6FAEDD', '#3B6690'],

  labelHalo: ['#FBFAF8', '#1A1D22'],
  placeLabel: ['#26282C', '#ECEEF2'],
  districtLabel: ['#676C78', '#A0A8B6'],
  stateLabel: ['#6F667F', '#9D98B0'],
  roadLabel: ['#3F434B', '#D3D8E1'],
  streetLabel: ['#666A72', '#A9B1BD'],
  waterLabel: ['#23679E', '#7FB2E0'],
  parkLabel: ['#2F7036', '#84C292'],
  campusLabel: ['#7E6238', '#C4B08E'],
  airportLabel: ['#45619B', '#9DB5E6'],

  route: ['#0761E0', '#3D9BFF'],
  routeCasing: ['#043E94', '#0B3D7A'],
  alternativeRoute: ['#9DC1F5', '#41699B'],
  alternativeRouteCasing: ['#5C8FD9', '#16304F'],
  drivenRoute: ['#8FA9D1', '#35517A'],
  routeLabel: ['#0761E0', '#FFFFFF'],
  notCached: ['#DEDEE1', '#292C31'],
} as const;

export type ColorName = keyof typeof PALETTE;

export function selectByScheme(
  values: Record<ColorScheme, string>
): ExpressionSpecification {
  return [
    'match',
    ['global-state', 'colorScheme'],
    'dark',
    values.dark,
    values.light,
  ];
}

export function getColor(name: ColorName): ExpressionSpecification {
  const [light, dark] = PALETTE[name];
  return selectByScheme({ light, dark });
}

/** The label colour of a feature's `category` attribute, if it has one. */
export function getCategoryLabelColor(): ExpressionSpecification {
  const { light, dark } = CATEGORY_LABEL_COLORS;
  return CATEGORIES.reduce<ExpressionSpecification>(
    (fallback, category) => [
      'match',
      ['get', 'category'],
      category,
      selectByScheme({ light: light[category], dark: dark[category] }),
      fallback,
    ],
    getColor('placeLabel')
  );
}
