import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, FlatList, ScrollView, TextInput } from 'react-native';
import App from '../../App';
import { createSeededStore } from './storeHelpers';

// Longer than any navigation transition, and shorter than a snackbar.
const TRANSITION_MS = 800;

// React Native's TextInput mock lacks setSelection and ignores autoFocus.
TextInput.prototype.setSelection = jest.fn();
TextInput.prototype.componentDidMount = function applyAutoFocus() {
  if (this.props.autoFocus) this.focus();
};

export const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Effects run when `act` exits, so timers that they start need a second pass. */
async function finishTransitions() {
  await advanceTime(50);
  await advanceTime(TRANSITION_MS);
}

const appStateListeners = new Set();

export async function renderApp(services) {
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App services={services} />);
  await finishTransitions();
  return services;
}

/**
 * Launches the real app on fake services whose storage holds `dataset`, and returns the services.
 */
export const launchApp = async (dataset) => renderApp((await createSeededStore(dataset)).services);

export async function relaunchApp(services) {
  screen.unmount();
  await renderApp(services);
}

export async function setAppState(appState) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await finishTransitions();
}

/** The last match is the one in a dialog, if a dialog is open. */
const getControl = (role, name) => screen.getAllByRole(role, { name }).at(-1);

export async function pressControl(role, name) {
  const control = getControl(role, name);
  fireEvent(control, 'responderStart');
  fireEvent.press(control);
  await finishTransitions();
}

export const pressButton = (name) => pressControl('button', name);

/** Starts a press. Without releaseButton, it is a touch that became a scroll. */
export async function touchButton(name) {
  fireEvent(getControl('button', name), 'responderStart');
  await finishTransitions();
}

export async function releaseButton(name) {
  fireEvent.press(getControl('button', name));
  await finishTransitions();
}

export async function pressTwice(name, intervalMs = 0) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  if (intervalMs > 0) await advanceTime(intervalMs);
  fireEvent.press(button);
  await finishTransitions();
}

const getLastList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

/** React creates a new props object whenever the list re-renders. */
export const getListProps = () => getLastList().props;

/** The list of the top screen mounts only its first few rows until it learns its height. */
export async function mountMoreRows() {
  const scrollView = getLastList().findByType(ScrollView);
  fireEvent(scrollView, 'contentSizeChange', 390, 2000);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 390, height: 2000 } } });
  await finishTransitions();
}

// React Navigation gives a tab the role "button" on iOS.
export const openTab = (name) => pressControl(/^(tab|button)$/, name);

/** Focuses the input and replaces its text, without leaving it. */
export function typeText(label, text) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function blurInput(label) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

/** The label of the input that the app last focused, by focus() or autoFocus. */
export const getFocusedLabel = () =>
  TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

/** Opens a meet's page. A meet with one gymnast opens on her sheet, which this closes. */
export async function openMeet(name = /Winter Classic/) {
  await pressButton(name);
  const isOnSheet = screen.queryByRole('button', { name: /^(Save|Guardar)$/ }) !== null;
  if (isOnSheet) await pressButton(/^(Back|Atrás)$/);
}

export async function pickFile(services, content) {
  services.behavior.pickedFile = { content };
  await pressButton('Choose file');
}

export function isSwitchOn(name) {
  // The native prop is `value` on iOS and `on` on Android.
  const { value, on } = screen.getByRole('switch', { name }).props;
  return value ?? on;
}

export async function toggleSwitch(name) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', !isSwitchOn(name));
  await finishTransitions();
}

export async function selectMenuItem(rowName, itemName) {
  await pressButton(`Options for ${rowName}`);
  await pressControl('menuitem', itemName);
}

/** Enters the name and picks Level 4. */
export async function fillGymnastForm(firstName, lastName) {
  typeText('First name', firstName);
  typeText('Last name', lastName);
  await pressButton(/^Level/);
  await pressControl('radio', 'Level 4');
}

export async function enablePassword(password) {
  await openTab('Settings');
  await toggleSwitch('Password');
  typeText('New PIN or password', password);
  typeText('Type it again', password);
  await pressButton('Turn on');
}

export async function submitPassword(password) {
  typeText('PIN or password', password);
  await pressButton('Unlock');
}
