import { createListNameSchema } from './listNameSchema';

const schema = createListNameSchema([{ id: '1', name: 'Été sale', order: 0 }]);

describe('createListNameSchema', () => {
  it('trims and collapses white space', () => {
    expect(schema.parse('  Star   Wars ')).toBe('Star Wars');
  });

  it.each(['a', 'a'.repeat(40), '🧱'.repeat(40), "'; DROP TABLE wishlists"])(
    'accepts %s',
    (name) => {
      expect(schema.parse(name)).toBe(name);
    },
  );

  it.each([
    ['   ', 'Enter a name for the list.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
    ['éTÉ  SALE ', 'You already have a list with that name.'],
  ])('rejects "%s"', (name, expectedMessage) => {
    expect(schema.safeParse(name).error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});
