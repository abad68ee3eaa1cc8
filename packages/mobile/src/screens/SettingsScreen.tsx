// Appearance, route options, the voice test, the saved map and the legal pages.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { ROAD_CLASSES } from '@throughline/shared';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { SwitchRow } from '../components/common/SwitchRow';
import { SavedMapGroup } from '../components/settings/SavedMapGroup';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import {
  MAX_ROW_FONT_SCALE,
  SettingsRow,
} from '../components/settings/SettingsRow';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { useTheme } from '../context/ThemeContext';
import { useShowToast } from '../context/ToastContext';
import { AVOID_LABELS, toggleRoadClass } from '../helpers/routeOptions';
import type { RootParamList } from '../navigation/types';

const APPEARANCES = [
  { appearance: 'system', label: 'Match system' },
  { appearance: 'light', label: 'Light' },
  { appearance: 'dark', label: 'Dark' },
] as const;

const VOICE_TEST_TEXT = 'In half a mile, turn right onto Main Street';

export function SettingsScreen({
  navigation,
}: NativeStackScreenProps<RootParamList, 'Settings'>): ReactNode {
  const { tw } = useTheme();
  const { speech } = useServices();
  const showToast = useShowToast();
  const { settings, updateSettings } = useSettings();

  function testVoice(): void {
    speech.stop();
    speech.speak(VOICE_TEST_TEXT).catch(() => showToast('Voice unavailable'));
  }

  return (
    <SettingsPage title="Settings">
      <SettingsGroup title="Appearance">
        {APPEARANCES.map(({ appearance, label }) => (
          <SettingsRow
            key={appearance}
            role="radio"
            aria-checked={appearance === settings.appearance}
            label={label}
            icon={appearance === settings.appearance ? Check : undefined}
            iconColor="link"
            onPress={() => updateSettings({ appearance })}
          />
        ))}
      </SettingsGroup>

      <SettingsGroup title="Route options">
        {ROAD_CLASSES.map(roadClass => (
          <SwitchRow
            key={roadClass}
            label={AVOID_LABELS[roadClass]}
            isOn={settings.avoid.includes(roadClass)}
            onChange={() =>
              updateSettings({
                avoid: toggleRoadClass(settings.avoid, roadClass),
              })
            }
            maxFontScale={MAX_ROW_FONT_SCALE}
            style={tw`min-h-12 py-2`}
          />
        ))}
      </SettingsGroup>

      <SettingsGroup
        title="Voice"
        footnote="Turns are spoken by an English voice installed on this phone, so they work without signal."
      >
        <SettingsRow
          label="Test voice"
          color="link"
          icon={Volume2}
          iconColor="link"
          onPress={testVoice}
        />
      </SettingsGroup>

      <SavedMapGroup />

      <SettingsGroup title="About">
        <SettingsRow
          label="Privacy"
          icon={ChevronRight}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          label="Attribution and licenses"
          icon={ChevronRight}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>
    </SettingsPage>
  );
}
