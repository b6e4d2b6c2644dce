import { beforeAll, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppRegistry, AppState } from 'react-native';
import { WebSocket } from 'ws';

// Metro provides require.context, and Jest does not.
jest.mock('../src/route-context', () => ({
  routeContext: jest
    .requireActual('expo-router/internal/testing')
    .requireContext(jest.requireActual('node:path').resolve('src/app')),
}));

const sockets = [];
const TIMEOUT = { timeout: 60_000 };
let App;

function emitAppState(state) {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }, TIMEOUT));
}

beforeAll(() => {
  // The real server's replies arrive at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The query cache sets timers that last for days, which would keep Jest running.
  timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout,
    setInterval,
    clearInterval,
  });
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url);
      sockets.push(this.on('error', () => undefined));
    }
  };
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_, provide) => {
    App = provide();
  });
  jest.requireActual('../index');
});

async function signIn() {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email', {}, TIMEOUT), 'marina@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'vento-leste-18');
  await press('Sign in');
  await screen.findByRole('button', { name: 'Show map' }, TIMEOUT);
  screen.unmount();
}

describe('after a sign-in and a restart', () => {
  beforeAll(signIn);
  beforeEach(async () => {
    render(<App />);
    await screen.findByRole('button', { name: 'Show map' }, TIMEOUT);
  });

  test.each([
    ['/', /Praia do Futuro/],
    ['/sessions', /going/],
    ['/explore', /School/],
    ['/gear', /R\$/],
    ['/profile', /Marina/],
    ['/sessions/new', /Spot/],
    ['/listings/new', /Price/],
    ['/messages', /João/],
    ['/trips', /Trip/],
    ['/subscription', /Plus/],
  ])('%s renders', async (path, text) => {
    act(() => router.push(path));
    expect(await screen.findAllByText(text, {}, TIMEOUT)).not.toHaveLength(0);
    act(() => router.dismissTo('/'));
  });

  test('a spot opens with its forecast and reports', async () => {
    fireEvent.press((await screen.findAllByText('Praia do Futuro', {}, TIMEOUT))[0]);
    expect(await screen.findAllByLabelText(/^\d\d:00/, {}, TIMEOUT)).not.toHaveLength(0);
    expect(await screen.findByText('Reports from riders', {}, TIMEOUT)).toBeOnTheScreen();
    act(() => router.dismissTo('/'));
  });

  test('the socket closes in the background and reopens in the foreground', async () => {
    const countOpenSockets = () =>
      sockets.filter(({ readyState }) => readyState === WebSocket.OPEN).length;
    await waitFor(() => expect(countOpenSockets()).toBe(1), TIMEOUT);
    await emitAppState('background');
    expect(countOpenSockets()).toBe(0);
    await emitAppState('active');
    await waitFor(() => expect(countOpenSockets()).toBe(1), TIMEOUT);
  });

  test('the back button closes a sheet', async () => {
    await press(/Fortaleza/);
    fireEvent(await screen.findByLabelText('Search cities', {}, TIMEOUT), 'requestClose');
    expect(screen.queryByLabelText('Search cities')).toBeNull();
  });
});
