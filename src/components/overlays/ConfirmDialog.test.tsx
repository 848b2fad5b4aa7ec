import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { renderScreen } from '../../../test/renderScreen';
import { Button } from '../controls/Button';

import { ConfirmDialog } from './ConfirmDialog';

function DeleteButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Delete" onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        visible={isOpen}
        title="Are you sure?"
        message="This cannot be undone."
        confirmLabel="Yes"
        onConfirm={jest.fn()}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

async function openDialog() {
  const { user } = await renderScreen(DeleteButton);
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  return user;
}

it('hides the screen from screen readers until it closes', async () => {
  const user = await openDialog();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

it('dismisses the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await openDialog();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('takes Android’s back button before the navigator, and closes', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openDialog();
  // The latest listener is called first, and returning true stops the others.
  const pressBack = addListener.mock.lastCall?.[1] as () => boolean;

  await act(async () => expect(pressBack()).toBe(true));

  expect(screen.queryByText('Are you sure?')).toBeNull();
});
