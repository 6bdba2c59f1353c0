import { render } from '@testing-library/react-native';

import { getLastAnnouncement } from '@test/device';

import { Banner } from './Banner';
import { TextField } from './TextField';

test('the error of a field is announced with its label', () => {
  render(<TextField label="Sale price" error="Enter an amount" />);

  expect(getLastAnnouncement()).toBe('Sale price: Enter an amount');
});

test('an error banner is announced', () => {
  render(<Banner variant="error" message="Could not save" />);

  expect(getLastAnnouncement()).toBe('Could not save');
});
