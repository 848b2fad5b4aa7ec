import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createThemedStyles, radii, sizes, spacing } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

import type { ToastOptions } from './toast';

const ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

/** Clears the tab bar and the pinned action bar. */
const BOTTOM_BAR_CLEARANCE = sizes.control + spacing.xxl;
/** Below this width for the message, the action wraps to a line of its own. */
const MIN_MESSAGE_WIDTH = 160;

function ToastMessage({ props, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const { message, tone = 'success', action } = props;
  return (
    <View role="alert" style={styles.toast}>
      <Icon name={ICONS[tone]} color="onInverseSurface" />
      <View style={styles.content}>
        <Text color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text variant="bodyStrong" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const config: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where screen readers would still reach it.
  message: (params) => (params.isVisible ? <ToastMessage {...params} /> : null),
};

/** Displays the toasts of `showToast`. Mount it once, after the navigator and dialog host. */
export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      topOffset={top + spacing.sm}
      bottomOffset={bottom + BOTTOM_BAR_CLEARANCE}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, paddingVertical: spacing.lg },
  action: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
}));
