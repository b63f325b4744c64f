import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { launchApp, openMeet, pressButton, pressControl } from './renderApp';

/** Opens Maya's score sheet from Home. A meet with no other gymnast opens on it. */
export async function openMayaFromHome() {
  await openMeet();
  if (!screen.queryByRole('button', { name: 'Share score' })) {
    await pressButton(/^(?!Options).*Maya Alvarez/);
  }
}

export async function openMaya(dataset) {
  const services = await launchApp(dataset);
  await openMayaFromHome();
  return services;
}

/** Opens Score by event in a meet of several gymnasts. */
export async function openVault(dataset) {
  const services = await launchApp(dataset);
  await openMeet();
  await pressButton(/^Vault/);
  return services;
}

/** Selects an action for the focused routine of Score by event. */
export async function selectRoutineAction(name) {
  await pressButton('Routine options');
  await pressControl('menuitem', name);
}

export const listScoreLabels = () =>
  screen
    .UNSAFE_getAllByType(TextInput)
    .filter(({ props }) => props.inputMode === 'decimal')
    .map(({ props }) => props['aria-label']);
