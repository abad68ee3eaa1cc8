// Credits for the map data and the open-source software in the app.
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { SettingsRow } from '../components/settings/SettingsRow';
import { DATA_CREDITS, SOFTWARE_CREDITS, type Credit } from '../config/credits';
import { useOpenUrl } from '../hooks/useOpenUrl';

export function LicensesScreen(): ReactNode {
  const openUrl = useOpenUrl();

  function renderCredit({ name, license, url }: Credit): ReactNode {
    return (
      <SettingsRow
        key={name}
        role="link"
        label={name}
        detail={license}
        icon={ArrowUpRight}
        onPress={() => openUrl(url)}
      />
    );
  }

  return (
    <SettingsPage title="Licenses">
      <SettingsGroup
        title="Map data"
        footnote="Map, places and routes © OpenStreetMap contributors. Anyone can correct them at openstreetmap.org."
      >
        {DATA_CREDITS.map(renderCredit)}
      </SettingsGroup>
      <SettingsGroup title="Software">
        {SOFTWARE_CREDITS.map(renderCredit)}
      </SettingsGroup>
    </SettingsPage>
  );
}
