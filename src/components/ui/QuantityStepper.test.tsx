import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n';

import { QuantityStepper } from './QuantityStepper';

function renderStepper(value) {
  const onChangeText = jest.fn();
  render(<QuantityStepper label="Quantity" max={999} value={value} onChangeText={onChangeText} />);
  return onChangeText;
}

test.each([
  ['Increase', '2', '3'],
  ['Decrease', '2', '1'],
  ['Increase', '', '1'],
  ['Decrease', '5000', '999'],
])('%s turns "%s" into "%s"', (buttonName, value, expected) => {
  const onChangeText = renderStepper(value);

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(onChangeText).toHaveBeenCalledWith(expected);
});

test('Increase is disabled at the maximum', () => {
  renderStepper('999');

  expect(screen.getByRole('button', { name: 'Increase' })).toBeDisabled();
});
