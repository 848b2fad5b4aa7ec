import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

const ENTRANCE = FadeIn.duration(150);

const useOpenModalCount = create<number>(() => 0);

/** Renders a dialog or sheet above the navigator, for as long as it is mounted. */
export function ModalPortal({ children }: PropsWithChildren) {
  useEffect(() => {
    // A portal is not a native modal, so the keyboard would stay open over it.
    Keyboard.dismiss();
    useOpenModalCount.setState((count) => count + 1);
    return () => useOpenModalCount.setState((count) => count - 1);
  }, []);
  // Paper animates a change of `visible`, but not a modal that mounts open.
  return (
    <Portal>
      <Animated.View entering={ENTRANCE} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </Portal>
  );
}

/** Hides `children` from VoiceOver and TalkBack while a `ModalPortal` covers them. */
export function ModalBackground({ children }: PropsWithChildren) {
  const isCovered = useOpenModalCount() > 0;
  return (
    <View
      // A flattened view would move the navigator to a new native parent when these props change.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
