import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { waitUntilIdle } from './waitUntilIdle';

type Name = string | RegExp;

export async function pressControl(
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'tab',
  name: Name,
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await waitUntilIdle();
}

/** Both presses arrive before the first has had any effect. */
export async function doublePressButton(name: Name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilIdle();
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function openRoute(path: string) {
  act(() => router.push(path));
  await waitUntilIdle();
}

export async function setSwitch(label: Name, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await waitUntilIdle();
}
