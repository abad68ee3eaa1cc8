// What the app keeps and what it sends. docs/privacy.md is the full statement.
import { PRIMARY_COLOR } from '@throughline/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Link from 'lucide-react-native/icons/link';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { IconBadge } from '../components/common/IconBadge';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useTheme } from '../context/ThemeContext';

const STATEMENTS = [
  {
    icon: EyeOff,
    title: 'No account, no tracking',
    text: 'There are no ads, analytics, crash reports, cookies or advertising identifiers.',
  },
  {
    icon: Server,
    title: 'Answered, then forgotten',
    text: 'Your searches, the ends of your routes and the parts of the map you view go to Throughline’s server only so that it can answer. They aren’t stored or logged.',
  },
  {
    icon: Link,
    title: 'Links you share',
    text: 'A route link stores its start, its end and their names for 30 days, and anyone who has the link can open it. A coordinates link stores nothing.',
  },
  {
    icon: Smartphone,
    title: 'Kept on this phone',
    text: 'Your settings, an unfinished drive and the saved map of your latest route stay here. There is no search or trip history.',
  },
  {
    icon: Volume2,
    title: 'Spoken on this phone',
    text: 'Turns are spoken by a voice installed on the phone. No audio is recorded or sent.',
  },
];

export function PrivacyScreen(): ReactNode {
  const { tw } = useTheme();
  return (
    <SettingsPage title="Privacy">
      {STATEMENTS.map(({ icon, title, text }) => (
        <View key={title} accessible style={tw`flex-row gap-3.5 px-1`}>
          <IconBadge icon={icon} backgroundColor={PRIMARY_COLOR} />
          <View style={tw`flex-1 gap-0.5`}>
            <AppText variant="headline">{title}</AppText>
            <AppText color="secondary">{text}</AppText>
          </View>
        </View>
      ))}
    </SettingsPage>
  );
}
