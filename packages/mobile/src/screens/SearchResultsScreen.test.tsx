import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  RequestError,
  type Place,
  type SearchResponse,
  type Viewport,
} from '@throughline/shared';
import { pressButton } from '../../../../test/support/pressButton';
import { renderApp } from '../../../../test/support/renderApp';
import type { RequestHandler } from '../../../../test/support/scriptedPage';

jest.useFakeTimers();

const PIZZERIA: Place = {
  id: 'n1',
  name: 'Oven Nine',
  category: 'restaurant',
  address: '9 Main Street',
  lon: -110.97,
  lat: 32.23,
};
const MOVED_VIEWPORT: Viewport = {
  center: [-110.9, 32.2],
  bbox: [-110.92, 32.18, -110.88, 32.22],
  zoom: 14,
};

async function openSearch(
  searchPlaces: RequestHandler<'searchPlaces'> = () => ({ places: [PIZZERIA] })
) {
  const platform = await renderApp({ handlers: { searchPlaces } });
  await pressButton('Search places or addresses');
  return platform;
}

function waitForDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(200));
}

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await waitForDebounce();
}

it('lists the name, category, address and distance from the map centre', async () => {
  await openSearch();
  await typeQuery('pizza');
  expect(screen.getByRole('button', { name: /Oven Nine/ })).toHaveTextContent(
    'Oven NineRestaurant · 9 Main St0.7 mi'
  );
});

it('gives every result a marker', async () => {
  const { page } = await openSearch();
  await typeQuery('pizza');
  expect(page.getLatest('setResultMarkers')?.places).toEqual([PIZZERIA]);
});

it.each(['', '   ', ' a ', '🍕'])(
  'sends no request for the query "%s"',
  async query => {
    const { page } = await openSearch();
    await typeQuery(query);
    expect(page.getRequests('searchPlaces')).toEqual([]);
  }
);

it('names the limit for a query of more than 120 characters', async () => {
  await openSearch();
  await typeQuery('a'.repeat(121));
  expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
});

it('drops the late response to an earlier query', async () => {
  const resolvers: ((response: SearchResponse) => void)[] = [];
  await openSearch(() => new Promise(resolve => resolvers.push(resolve)));
  await typeQuery('pi');
  await typeQuery('pizza');
  await act(async () => resolvers[1]!({ places: [PIZZERIA] }));
  await act(async () => resolvers[0]!({ places: [] }));
  expect(screen.getByText('Oven Nine')).toBeOnTheScreen();
});

it('drops a pin at typed coordinates without a request', async () => {
  const { page } = await openSearch();
  await typeQuery('32.2226, -110.9700');
  expect(page.getLatest('setResultMarkers')?.places).toMatchObject([
    { lat: 32.2226, lon: -110.97 },
  ]);
  expect(page.getRequests('searchPlaces')).toEqual([]);
});

it('searches for the name of a chip that is tapped on the Map screen', async () => {
  const { page } = await renderApp({
    handlers: { searchPlaces: () => ({ places: [] }) },
  });
  await pressButton('Groceries');
  await waitForDebounce();
  expect(page.getRequests('searchPlaces')).toMatchObject([
    { query: 'Groceries', category: 'grocery' },
  ]);
});

it('repeats a failed search when the signal returns', async () => {
  const { page } = await openSearch(() =>
    Promise.reject(new RequestError('offline', 'no response'))
  );
  await page.send({ type: 'connectivityChanged', isOnline: false });
  await typeQuery('pizza');
  expect(screen.getByText('No signal')).toBeOnTheScreen();

  page.handle('searchPlaces', () => ({ places: [PIZZERIA] }));
  await page.send({ type: 'connectivityChanged', isOnline: true });
  await waitForDebounce();
  expect(screen.getByText('Oven Nine')).toBeOnTheScreen();
});

it('keeps the results after a place is opened and closed', async () => {
  await openSearch();
  await typeQuery('pizza');
  await pressButton(/Oven Nine/);
  await pressButton('Close');
  expect(screen.getByText('1 place')).toBeOnTheScreen();
});

describe('This area only', () => {
  it('offers the whole map when the area has no match', async () => {
    await openSearch(() => ({ places: [] }));
    await pressButton('This area only', 'switch');
    await typeQuery('pizza');
    expect(
      screen.getByText('No matches here — try the whole map')
    ).toBeOnTheScreen();
  });

  it('asks to zoom in when the map is wider than 300 km', async () => {
    const { page } = await openSearch();
    const viewport: Viewport = {
      center: [-110, 32],
      bbox: [-112, 31, -108, 33],
      zoom: 7,
    };
    await page.send({ type: 'viewportChanged', viewport, isUserGesture: true });
    await pressButton('This area only', 'switch');
    await typeQuery('pizza');
    expect(screen.getByText('Zoom in to search this area')).toBeOnTheScreen();
  });

  it('offers to search the area that the map was moved to', async () => {
    const { page } = await openSearch();
    await pressButton('This area only', 'switch');
    await pressButton('Restaurants');
    await waitForDebounce();
    await page.send({
      type: 'viewportChanged',
      viewport: MOVED_VIEWPORT,
      isUserGesture: true,
    });
    await pressButton('Search this area');
    await waitForDebounce();
    expect(page.getRequests('searchPlaces').at(-1)?.bbox).toEqual(
      MOVED_VIEWPORT.bbox
    );
  });
});
