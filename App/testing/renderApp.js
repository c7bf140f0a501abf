import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeServices } from './createFakeServices';

/** Advances the fake clock, and runs the timers, promises and renders that become due. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `sendEvent`, such as a fake service's `emit`, and lets the app react. */
export async function triggerEvent(sendEvent) {
  await act(async () => sendEvent());
  await advanceTime();
}

/** Starts the whole app on fake services and a fake clock. Takes the options of `createFakeServices`. */
export async function renderApp(options) {
  jest.useFakeTimers({ now: Date.now() });
  const services = createFakeServices(options);
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

/** Sends the app to the background, ends it, and starts it again on the same storage. */
export async function restartApp(services) {
  await triggerEvent(() => services.appState.emit(false));
  screen.unmount();
  return renderApp(services);
}

export function pressByRole(role, name) {
  const element = screen.getByRole(role, { name });
  return triggerEvent(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return triggerEvent(() => fireEvent.changeText(input, text));
}

/** Opens the Address sheet and types `text`. */
export async function typeAddress(text) {
  await pressButton(/^(Search or enter address|Address: )/);
  await typeText('Search or enter address', text);
}

/** Opens the Address sheet, types `text` and presses Go. */
export async function openAddress(text) {
  await typeAddress(text);
  const input = screen.getByLabelText('Search or enter address');
  await triggerEvent(() => fireEvent(input, 'submitEditing'));
}
