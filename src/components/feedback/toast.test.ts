import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { showToast } from './toast';

it.each([
  [true, 'top'],
  [false, 'bottom'],
])('with the keyboard visible=%s, shows the toast at the %s', (isVisible, position) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
  const show = jest.spyOn(Toast, 'show').mockImplementation();

  showToast({ message: 'Saved' });

  expect(show).toHaveBeenLastCalledWith(expect.objectContaining({ position }));
});

it('announces the message to screen readers', () => {
  jest.spyOn(Toast, 'show').mockImplementation();

  showToast({ message: 'Saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
});
