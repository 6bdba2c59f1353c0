import { fireEvent, render, screen } from '@testing-library/react-native';

import { CatalogPicture } from './CatalogPicture';

const ORIGINAL_URL = 'https://cdn.rebrickable.com/media/sets/10255-1/1.jpg';
const THUMBNAIL_DIRECTORY = 'https://cdn.rebrickable.com/media/thumbs/sets/10255-1/1.jpg';
const ITEM = { kind: 'set', refId: '10255', imageUrl: ORIGINAL_URL };

const queryImage = (testId) => screen.queryByTestId(testId, { includeHiddenElements: true });
const getPhotoUrl = () => queryImage('item-photo').props.source[0].uri;
const firePhotoEvent = (name) => fireEvent(queryImage('item-photo'), name, { nativeEvent: {} });

it.each([
  ['tile', '320x320p.jpg'],
  ['hero', '1000x800p.jpg'],
])('requests the thumbnail that a %s needs', (size, fileName) => {
  render(<CatalogPicture item={ITEM} size={size} />);

  expect(getPhotoUrl()).toBe(`${THUMBNAIL_DIRECTORY}/${fileName}`);
});

it('requests a photo of another host unchanged', () => {
  render(<CatalogPicture item={{ ...ITEM, imageUrl: 'https://example.com/media/1.jpg' }} />);

  expect(getPhotoUrl()).toBe('https://example.com/media/1.jpg');
});

it('falls back to the original when the thumbnail fails', () => {
  render(<CatalogPicture item={ITEM} />);

  firePhotoEvent('error');

  expect(getPhotoUrl()).toBe(ORIGINAL_URL);
});

it('removes the artwork once the photo has loaded', () => {
  render(<CatalogPicture item={ITEM} />);

  firePhotoEvent('load');

  expect(queryImage('item-artwork')).toBeNull();
});

it('shows the artwork again when a list recycles it for another item', () => {
  render(<CatalogPicture item={ITEM} />);
  firePhotoEvent('load');

  screen.rerender(<CatalogPicture item={{ kind: 'set', refId: '75192', imageUrl: null }} />);

  expect(queryImage('item-artwork')).not.toBeNull();
});
