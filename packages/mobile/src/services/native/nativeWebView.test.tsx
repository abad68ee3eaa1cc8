// Checks the props that reach react-native-webview, which needs a device to run.
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createNativeWebView } from './nativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const SERVER_URL = 'https://maps.example.com';
const NativeWebView = createNativeWebView(SERVER_URL);

function renderWebView() {
  const postMessage = jest.fn();
  const props = {
    ref: { current: null },
    onMessage: jest.fn(),
    onLoadError: jest.fn(),
    onRendererGone: jest.fn(),
  };
  render(
    <NativeWebView
      url={`${SERVER_URL}/`}
      backgroundColor="#FFFFFF"
      {...props}
    />,
    {
      createNodeMock: () => ({ postMessage }),
    }
  );
  return { ...props, postMessage, webView: screen.root };
}

test.each([
  [`${SERVER_URL}/`, true],
  [`${SERVER_URL}/?recovery=1`, true],
  ['https://maps.example.com.example.org/', false],
  ['https://maps.example.com@example.org/', false],
  ['https://maps.example.com:8443/', false],
  ['http://maps.example.com/', false],
  ['tel:5205550100', false],
])('navigation to %s is allowed: %s', (url, isAllowed) => {
  const { webView } = renderWebView();
  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test.each([SERVER_URL, `${SERVER_URL}/`])('delivers a message from %s', url => {
  const { webView, onMessage } = renderWebView();
  fireEvent(webView, 'message', { nativeEvent: { url, data: '{}' } });
  expect(onMessage).toHaveBeenCalledWith('{}');
});

test('ignores a message from another origin', () => {
  const { webView, onMessage } = renderWebView();
  fireEvent(webView, 'message', {
    nativeEvent: { url: 'https://example.org', data: '{}' },
  });
  expect(onMessage).not.toHaveBeenCalled();
});

test('posts a message to the page', () => {
  const { ref, postMessage } = renderWebView();
  ref.current.postMessage('{}');
  expect(postMessage).toHaveBeenCalledWith('{}');
});

test.each(['error', 'httpError'])('reports %s as a load error', eventName => {
  const { webView, onLoadError } = renderWebView();
  fireEvent(webView, eventName);
  expect(onLoadError).toHaveBeenCalledTimes(1);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as a lost renderer',
  eventName => {
    const { webView, onRendererGone } = renderWebView();
    fireEvent(webView, eventName);
    expect(onRendererGone).toHaveBeenCalledTimes(1);
  }
);

test('enables geolocation on Android and service workers on iOS', () => {
  expect(renderWebView().webView.props).toMatchObject({
    geolocationEnabled: true,
    limitsNavigationsToAppBoundDomains: true,
  });
});
