import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createTestApp } from '@test/createTestApp';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

describe('leaving a form', () => {
  beforeEach(async () => renderApp(await createTestApp(), '/item/add?kind=set&refId=10255'));

  it('closes at once if nothing was typed', async () => {
    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it('closes at once after a save', async () => {
    await fillField('Notes', 'Loft');

    await pressButton('Save');

    expect(screen).toHavePathname('/');
  });

  it('keeps typed text on the system back action and "Keep editing"', async () => {
    await fillField('Notes', 'Loft');

    act(() => router.back());
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Loft');
  });

  it('closes on "Discard"', async () => {
    await fillField('Notes', 'Loft');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
  });
});
