// Turns an incoming link into what it opens; a route link takes a request.
import type { DeepLink, RequestError, SharedRoute } from '@throughline/shared';
import { useEffect, useReducer, useState } from 'react';
import { useMap } from '../context/MapContext';
import type { IncomingLink } from '../navigation/types';

export type LinkTarget =
  Exclude<DeepLink, { type: 'route' }> | ({ type: 'route' } & SharedRoute);

export type ResolvedLink =
  LinkTarget | { type: 'loading' | 'expired' | 'invalid' | 'unreachable' };

export function useResolvedLink(link: IncomingLink): {
  resolvedLink: ResolvedLink;
  retryRequest(): void;
} {
  const { bridge } = useMap();
  const [attempt, retryRequest] = useReducer((count: number) => count + 1, 0);
  const [response, setResponse] = useState<{
    link: IncomingLink;
    attempt: number;
    result: ResolvedLink;
  }>();

  useEffect(() => {
    if (link.type !== 'route') return;
    const controller = new AbortController();
    bridge.request('getSharedRoute', { id: link.id }, controller.signal).then(
      sharedRoute =>
        setResponse({
          link,
          attempt,
          result: { type: 'route', ...sharedRoute },
        }),
      ({ code }: RequestError) => {
        if (code === 'cancelled') return;
        setResponse({
          link,
          attempt,
          result: { type: code === 'expired' ? 'expired' : 'unreachable' },
        });
      }
    );
    return () => controller.abort();
  }, [bridge, link, attempt]);

  if (link.type !== 'route') return { resolvedLink: link, retryRequest };
  const isCurrent = response?.link === link && response.attempt === attempt;
  return {
    resolvedLink: isCurrent ? response.result : { type: 'loading' },
    retryRequest,
  };
}
