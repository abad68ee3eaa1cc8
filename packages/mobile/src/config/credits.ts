// The data sources and libraries that the Licenses screen credits.
export interface Credit {
  name: string;
  license: string;
  url: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    name: '© OpenStreetMap contributors',
    license: 'Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: '© OpenMapTiles',
    license: 'CC BY 4.0',
    url: 'https://openmaptiles.org',
  },
  { name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    name: 'Natural Earth',
    license: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'US Census Bureau',
    license: 'Public domain',
    url: 'https://www.census.gov',
  },
];

export const SOFTWARE_CREDITS: Credit[] = (
  [
    ['AsyncStorage', 'MIT', 'react-native-async-storage/async-storage'],
    ['Inter', 'OFL-1.1', 'rsms/inter'],
    ['Leaflet', 'BSD-2-Clause', 'Leaflet/Leaflet'],
    ['Lucide', 'ISC', 'lucide-icons/lucide'],
    ['MapLibre GL JS', 'BSD-3-Clause', 'maplibre/maplibre-gl-js'],
    ['MapLibre GL Leaflet', 'ISC', 'maplibre/maplibre-gl-leaflet'],
    ['opening_hours.js', 'LGPL-3.0', 'opening-hours/opening_hours.js'],
    ['React', 'MIT', 'facebook/react'],
    ['React Native', 'MIT', 'facebook/react-native'],
    [
      'React Native Gesture Handler',
      'MIT',
      'software-mansion/react-native-gesture-handler',
    ],
    ['React Native Keep Awake', 'MIT', 'sayem314/react-native-keep-awake'],
    [
      'React Native Safe Area Context',
      'MIT',
      'AppAndFlow/react-native-safe-area-context',
    ],
    ['React Native Screens', 'MIT', 'software-mansion/react-native-screens'],
    ['React Native SVG', 'MIT', 'software-mansion/react-native-svg'],
    ['React Native TTS', 'MIT', 'ak1394/react-native-tts'],
    [
      'React Native WebView',
      'MIT',
      'react-native-webview/react-native-webview',
    ],
    ['React Navigation', 'MIT', 'react-navigation/react-navigation'],
    ['twrnc', 'MIT', 'jaredh159/tailwind-react-native-classnames'],
    ['Zod', 'MIT', 'colinhacks/zod'],
    ['Zustand', 'MIT', 'pmndrs/zustand'],
  ] as const
).map(([name, license, repository]) => ({
  name,
  license,
  url: `https://github.com/${repository}`,
}));
