import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 80 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  return { onLayout, handleLayout: screen.getByTestId('cell').props.onLayout };
}

it('reports the layout of a mounted row', () => {
  const { onLayout, handleLayout } = renderCell();

  handleLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it('drops a layout event that arrives after unmount', () => {
  const { onLayout, handleLayout } = renderCell();
  screen.unmount();

  handleLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
