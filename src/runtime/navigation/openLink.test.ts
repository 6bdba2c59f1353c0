import { router } from 'expo-router';

import { openLink } from './openLink';
import { registerPresentedSheet } from './sheetDismissal';

jest.mock('expo-router', () => ({ router: { canDismiss: () => false, navigate: jest.fn() } }));

test('navigates only after a presented sheet is dismissed', () => {
  const reportDismissal = registerPresentedSheet(jest.fn());

  openLink('/set/10255');
  expect(router.navigate).not.toHaveBeenCalled();

  reportDismissal();
  expect(router.navigate).toHaveBeenCalledWith('/set/10255');
});
