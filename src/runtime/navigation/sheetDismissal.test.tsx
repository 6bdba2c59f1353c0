import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/Sheet';
import '@/i18n';

import { runAfterSheetDismissal } from './sheetDismissal';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function fireModalEvent(eventName: 'show' | 'dismiss') {
  fireEvent(screen.UNSAFE_getByType(Modal), eventName);
}

describe('with a sheet presented on iOS', () => {
  const onClose = jest.fn();
  const navigate = jest.fn();

  beforeEach(() => {
    jest.clearAllMocks();
    render(
      <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
        <Sheet visible title="Delete" onClose={onClose} />
      </SafeAreaProvider>,
    );
    fireModalEvent('show');
    act(() => runAfterSheetDismissal(navigate));
  });

  it('closes the sheet', () => {
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('navigates only after the dismissal', () => {
    expect(navigate).not.toHaveBeenCalled();

    fireModalEvent('dismiss');

    expect(navigate).toHaveBeenCalledTimes(1);
  });

  it('navigates if the sheet unmounts without a dismissal event', () => {
    screen.unmount();

    expect(navigate).toHaveBeenCalledTimes(1);
  });
});
