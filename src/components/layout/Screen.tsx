import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { OfflineBanner, type OfflineBannerProps } from '../feedback/OfflineBanner';

interface ScreenFrameProps extends OfflineBannerProps {
  /** An `AppBar` or `TabAppBar`. */
  header?: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: header, Offline banner, content and footer, above the keyboard. */
export function Screen({ header, footer, children, ...bannerProps }: ScreenFrameProps) {
  const styles = useStyles();
  // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <OfflineBanner {...bannerProps} />
      <View style={styles.content}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
