// What the results list shows when it has no rows.
import { MAX_QUERY_LENGTH } from '@throughline/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import type { SearchOutcome } from '../../hooks/usePlaceSearch';
import {
  StatusMessage,
  type StatusMessageProps,
} from '../common/StatusMessage';

interface SearchStatusProps {
  outcome: SearchOutcome;
  isLoading: boolean;
  isAreaOnly: boolean;
  onSearchWholeMap(): void;
  onRetry(): void;
}

function describeStatus({
  outcome,
  isLoading,
  isAreaOnly,
  onSearchWholeMap,
  onRetry,
}: SearchStatusProps): StatusMessageProps {
  const searchWholeMap = {
    label: 'Search the whole map',
    onPress: onSearchWholeMap,
  };
  const retry = { label: 'Retry', onPress: onRetry };

  if (isLoading) return { title: 'Searching…' };
  if (outcome.type === 'idle') {
    return {
      icon: Search,
      title: 'Where to?',
      detail: 'Type a business, an address, a town or coordinates.',
    };
  }
  if (outcome.type === 'found') {
    return isAreaOnly
      ? {
          icon: SearchX,
          title: 'No matches here — try the whole map',
          action: searchWholeMap,
        }
      : {
          icon: SearchX,
          title: 'No matches',
          detail: 'Check the spelling, or add a town: “pizza in Tucson”.',
        };
  }

  switch (outcome.code) {
    case 'area_too_large':
      return {
        icon: ZoomIn,
        title: 'Zoom in to search this area',
        action: searchWholeMap,
      };
    case 'query_too_long':
      return {
        icon: CircleAlert,
        title: 'That search is too long',
        detail: `Use at most ${MAX_QUERY_LENGTH} characters.`,
      };
    case 'offline':
    case 'timeout':
      return {
        icon: WifiOff,
        title: 'No signal',
        detail: 'Search needs a connection.',
        action: retry,
      };
    default:
      return {
        icon: CircleAlert,
        title: 'Couldn’t search right now',
        detail: 'Try again in a moment.',
        action: retry,
      };
  }
}

export function SearchStatus(props: SearchStatusProps): ReactNode {
  return <StatusMessage {...describeStatus(props)} />;
}
