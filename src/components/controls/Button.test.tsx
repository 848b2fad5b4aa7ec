import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressPendingButton() {
  let resolve = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolvePromise) => (resolve = resolvePromise)));
  render(<Button label="Send" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button'));
  return { onPress, settle: () => act(async () => resolve()) };
}

it('is busy until its action settles', async () => {
  const { settle } = pressPendingButton();
  expect(screen.getByRole('button')).toBeBusy();

  await settle();

  expect(screen.getByRole('button')).not.toBeBusy();
});

it('ignores a second press while busy', () => {
  const { onPress } = pressPendingButton();

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
