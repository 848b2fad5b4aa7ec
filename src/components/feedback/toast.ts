import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../../api/errors';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

/** Shows a toast in `ToastHost`, replacing the current one, and announces it to screen readers. */
export function showToast(options: ToastOptions) {
  Toast.show({
    type: 'message',
    props: options,
    // The library lifts a bottom toast above the keyboard on iOS only.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** Shows the user's text for any failure. */
export function showErrorToast(error: unknown) {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
