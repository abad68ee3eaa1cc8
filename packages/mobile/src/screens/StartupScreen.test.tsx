import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '@throughline/shared';
import {
  renderApp,
  renderLoadingApp,
} from '../../../../test/support/renderApp';
import { TEST_ATTRIBUTION } from '../../../../test/support/scriptedPage';

jest.useFakeTimers();

const NO_CONNECTION = 'A connection is needed to start';

it('shows a spinner while the page loads', async () => {
  await renderLoadingApp();
  expect(screen.getByLabelText('Loading the map')).toBeOnTheScreen();
});

it('opens to the map with its attribution', async () => {
  await renderApp();
  expect(screen.getByText(TEST_ATTRIBUTION)).toBeOnTheScreen();
});

it('needs a connection even when the page came from a cache', async () => {
  await renderApp({
    handlers: {
      checkHealth: () =>
        Promise.reject(new RequestError('offline', 'no response')),
    },
  });
  expect(screen.getByText(NO_CONNECTION)).toBeOnTheScreen();
});

it('needs a connection when the page does not load within 10 seconds', async () => {
  await renderLoadingApp();
  await act(async () => jest.advanceTimersByTime(10_000));
  expect(screen.getByText(NO_CONNECTION)).toBeOnTheScreen();
});

it('loads a new page on Retry', async () => {
  const { page } = await renderLoadingApp();
  await page.failLoading();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await page.finishLoading();

  expect(page.loadedUrls).toHaveLength(2);
  expect(screen.queryByText(NO_CONNECTION)).not.toBeOnTheScreen();
});

it('checks the connection again when the renderer is killed outside a drive', async () => {
  const { page } = await renderApp();
  await page.killRenderer();
  await page.finishLoading();
  expect(page.getRequests('checkHealth')).toHaveLength(2);
});
