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

function ToastMessage({ props, hide }: ToastConfigParams<ToastOptions>) {
  const styles = useStyles();
  const { message, tone = 'success', action } = props;
  return (
    <View role="alert" style={styles.toast}>
      <View style={styles.content}>
        <Icon name={ICONS[tone]} color="onInverseSurface" />
        <Text color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
      </View>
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
  // The action takes a line of its own unless the whole message fits beside it.
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  message: { flexShrink: 1 },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
}));
