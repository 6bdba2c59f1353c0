import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { showToast, ToastHost } from './Toast';

jest.useFakeTimers();

function renderToast(toast) {
  render(<ToastHost />);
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

test('only the host that mounted last shows a toast', () => {
  render(
    <View>
      <ToastHost />
      <View testID="sheet">
        <ToastHost />
      </View>
    </View>,
  );

  act(() => showToast({ message: 'Saved' }));

  expect(screen.getByText('Saved')).toBe(within(screen.getByTestId('sheet')).getByText('Saved'));
});
