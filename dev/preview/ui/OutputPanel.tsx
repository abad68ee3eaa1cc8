// What the app said and shared, and a field that opens a link in it.
import { ExternalLink } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import iconUrl from '../../../packages/map/src/linkPage/logo.svg';
import type { PreviewStatus } from '../../devServer/previewApi';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { ActionButton, Card } from './controls';

const MAX_VISIBLE_LINES = 100;

export function OutputPanel({
  phone,
  status,
}: {
  phone: SimulatedPhone;
  status: PreviewStatus;
}): ReactElement {
  const { spokenLines, isSpeaking, sharedTexts, openedUrls } = useStore(
    phone.device.store
  );
  return (
    <aside className="panel">
      <header className="card">
        <h1>
          <img src={iconUrl} alt="" />
          Throughline preview
        </h1>
        <p>
          {status.isSampleRegion
            ? 'The sample region is fictional. Tap locate to go there, or search for:'
            : 'Real map data. Tap locate to go there.'}
        </p>
        <ul className="chips">
          {status.suggestedQueries.map(query => (
            <li key={query}>{query}</li>
          ))}
        </ul>
      </header>
      <Card title="Spoken">
        <LineList
          lines={spokenLines}
          isLatestActive={isSpeaking}
          emptyText="Spoken instructions appear here, newest first."
        />
      </Card>
      <Card title="Shared and opened">
        <LineList
          lines={[...openedUrls, ...sharedTexts]}
          emptyText="Links that the app shares or opens appear here."
        />
        <LinkField onOpen={url => phone.openLink(url)} />
      </Card>
    </aside>
  );
}

function LineList({
  lines,
  isLatestActive = false,
  emptyText,
}: {
  lines: string[];
  isLatestActive?: boolean;
  emptyText: string;
}): ReactElement {
  if (lines.length === 0) return <p>{emptyText}</p>;
  const entries = [...lines.entries()].slice(-MAX_VISIBLE_LINES).reverse();
  return (
    <ol className="lines" data-active={isLatestActive}>
      {entries.map(([index, line]) => (
        <li key={index}>{line}</li>
      ))}
    </ol>
  );
}

function LinkField({ onOpen }: { onOpen(url: string): void }): ReactElement {
  const [url, setUrl] = useState('');
  return (
    <div className="row">
      <input
        type="url"
        aria-label="Link to open"
        placeholder="Paste a link"
        value={url}
        onChange={event => setUrl(event.target.value)}
      />
      <ActionButton
        icon={ExternalLink}
        label="Open"
        isDisabled={url.trim() === ''}
        onClick={() => onOpen(url.trim())}
      />
    </div>
  );
}
