// Toggles for the road classes that routes avoid. The choice is a setting.
import { ROAD_CLASSES } from '@throughline/shared';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useTheme } from '../../context/ThemeContext';
import { ROAD_CLASS_NAMES } from '../../helpers/routeDisplay';
import { AVOID_LABELS, toggleRoadClass } from '../../helpers/routeOptions';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { Section } from './Section';

export function AvoidOptions(): ReactNode {
  const { tw, colors } = useTheme();
  const { settings, updateSettings } = useSettings();
  return (
    <Section title="Avoid">
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {ROAD_CLASSES.map(roadClass => {
          const isAvoided = settings.avoid.includes(roadClass);
          return (
            <Touchable
              key={roadClass}
              role="checkbox"
              aria-label={AVOID_LABELS[roadClass]}
              aria-checked={isAvoided}
              onPress={() =>
                updateSettings({
                  avoid: toggleRoadClass(settings.avoid, roadClass),
                })
              }
              style={tw`grow py-1`}
            >
              <View
                style={tw.style(
                  'min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-2.5',
                  isAvoided
                    ? 'border-primary bg-primary'
                    : 'border-border bg-card'
                )}
              >
                {isAvoided && (
                  <Check size={15} color={colors.white} strokeWidth={3} />
                )}
                <AppText
                  variant="label"
                  color={isAvoided ? 'white' : 'text'}
                  maxFontSizeMultiplier={1.5}
                  style={tw`capitalize`}
                >
                  {ROAD_CLASS_NAMES[roadClass]}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}
