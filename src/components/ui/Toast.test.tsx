import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showToast, ToastHost } from './Toast';

jest.useFakeTimers();

function renderToast(toast) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
  act(() => showToast(toast));
}

test('a toast disappears within five seconds', () => {
  renderToast({ message: 'Saved' });
  const message = screen.getByText('Saved');

  act(() => jest.advanceTimersByTime(5000));

  expect(message).not.toBeOnTheScreen();
});

test('the action of a toast is still available after five seconds', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  act(() => jest.advanceTimersByTime(5000));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
