import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import type { Place } from '@throughline/shared';
import { TEST_SERVER_URL } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import { renderApp } from '../../../../test/support/renderApp';

jest.useFakeTimers();

const DINER: Place = {
  id: 'n1',
  name: 'Night Diner',
  category: 'restaurant',
  lat: 32.2,
  lon: -110.9,
  timeZone: 'America/Phoenix',
};

async function openPlace(fields: Partial<Place> = {}) {
  const platform = await renderApp();
  await platform.page.send({
    type: 'markerTapped',
    place: { ...DINER, ...fields },
  });
  return platform;
}

it('shows the coordinates of a long press', async () => {
  const { page } = await renderApp();
  await page.send({ type: 'mapLongPressed', point: [-110.97, 32.22] });
  expect(
    screen.getByRole('heading', { name: 'Dropped pin' })
  ).toBeOnTheScreen();
  expect(screen.getByText('32.22000, -110.97000')).toBeOnTheScreen();
});

it('says that a place is open', async () => {
  await openPlace({ hours: '24/7' });
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

it('shows hours that do not parse as given, with no status', async () => {
  await openPlace({ hours: 'ring the bell' });
  expect(screen.getByText('ring the bell')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Open|Closed)/)).not.toBeOnTheScreen();
});

it('calls the phone number', async () => {
  const { device } = await openPlace({ phone: '+1 520 555 0142' });
  await pressButton('Call (520) 555-0142', 'link');
  expect(device.store.getState().openedUrls).toEqual(['tel:+15205550142']);
});

it('offers no website with another scheme than http or https', async () => {
  await openPlace({ website: 'javascript:alert(1)' });
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('shares the coordinates with the name', async () => {
  const { device } = await openPlace();
  await pressButton('Share coordinates');
  expect(device.store.getState().sharedTexts).toEqual([
    `${TEST_SERVER_URL}/p#32.20000,-110.90000,Night%20Diner`,
  ]);
});

it('closes with the back button', async () => {
  const { device } = await openPlace();
  await act(async () => void device.pressBack());
  expect(screen.queryByText('Night Diner')).not.toBeOnTheScreen();
});
