// The home screen: the map, its floating buttons and the search sheet.
import { useIsFocused } from '@react-navigation/native';
import {
  formatCoordinates,
  toCoordinates,
  type Place,
} from '@throughline/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CloseButton } from '../components/common/CloseButton';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { RoundButton } from '../components/common/RoundButton';
import { Sheet } from '../components/common/Sheet';
import { SwitchRow } from '../components/common/SwitchRow';
import { LocateButton } from '../components/LocateButton';
import { PlaceIcon } from '../components/place/PlaceIcon';
import { CategoryChips } from '../components/search/CategoryChips';
import { SearchFieldButton } from '../components/search/SearchField';
import { useMap, useMapState } from '../context/MapContext';
import { useTheme } from '../context/ThemeContext';
import { toggleCategory, type SearchInput } from '../helpers/searchInput';
import { useMapCommand } from '../hooks/useMapCommand';
import { useMapSelection } from '../hooks/useMapSelection';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useShareCoordinates } from '../hooks/useShareCoordinates';
import type { OverlayScreenProps } from '../navigation/types';

export function MapScreen({
  navigation,
}: OverlayScreenProps<'Map'>): ReactNode {
  const { tw } = useTheme();
  const { safeArea } = useScreenLayout();
  const { store } = useMap();
  const shareCoordinates = useShareCoordinates();
  const droppedPin = useMapState(state => state.droppedPin);
  const isOnline = useMapState(state => state.isOnline);
  const isFocused = useIsFocused();
  const [isAreaOnly, setIsAreaOnly] = useState(false);

  useMapCommand({ type: 'setPin', place: droppedPin });
  useMapSelection(openPlace);

  function openPlace(place: Place): void {
    navigation.push('PlaceDetail', { place });
  }

  function openSearch(input: SearchInput = { query: '' }): void {
    navigation.navigate('SearchResults', { ...input, isAreaOnly });
  }

  function shareLocation(): void {
    const { position, viewport } = store.getState();
    shareCoordinates(droppedPin ?? position ?? toCoordinates(viewport.center));
  }

  const header = (
    <View>
      {droppedPin && (
        <View style={tw`-mt-1 mb-2 flex-row items-center px-4`}>
          <ListRow
            badge={<PlaceIcon place={droppedPin} />}
            title={droppedPin.name}
            detail={formatCoordinates(droppedPin)}
            onPress={() => openPlace(droppedPin)}
            style={tw`flex-1`}
          />
          <CloseButton
            label="Remove pin"
            onPress={() => store.setState({ droppedPin: null })}
          />
        </View>
      )}
      <View style={tw`mb-2 px-4`}>
        <SearchFieldButton onPress={() => openSearch()} />
      </View>
      <CategoryChips
        onPress={category =>
          openSearch(toggleCategory({ query: '' }, category))
        }
      />
      <SwitchRow
        label="This area only"
        isOn={isAreaOnly}
        onChange={setIsAreaOnly}
        style={tw`px-4`}
      />
    </View>
  );

  return (
    <>
      {isFocused && !isOnline && (
        <View
          style={[
            tw`absolute`,
            { top: safeArea.top + 16, left: safeArea.left + 16 },
          ]}
        >
          <Notice icon={CloudOff} text="You’re offline" />
        </View>
      )}
      <RoundButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
        style={[
          tw`absolute`,
          { top: safeArea.top + 12, right: safeArea.right + 16 },
        ]}
      />
      <Sheet
        header={header}
        detent="collapsed"
        controls={
          <>
            <RoundButton
              label="Share location"
              icon={Share}
              onPress={shareLocation}
            />
            <LocateButton />
          </>
        }
      />
    </>
  );
}
