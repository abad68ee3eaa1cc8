import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/support/renderApp';

jest.useFakeTimers();

it('starts the reload on return when the renderer was killed in the background', async () => {
  const { device, page } = await renderApp();
  await act(async () => device.setAppState('background'));
  await page.killRenderer();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await act(async () => device.setAppState('active'));
  expect(screen.getByLabelText('Loading the map')).toBeOnTheScreen();
});
