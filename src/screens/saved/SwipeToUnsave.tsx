import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../styles/theme';

const ACTION_WIDTH = sizes.thumbnail + spacing.xl;
/** The share of the window's width past which releasing a swipe unsaves. */
const FULL_SWIPE_RATIO = 0.5;

interface UnsaveActionProps {
  translation: SharedValue<number>;
  isRevealed: boolean;
  onFullSwipeChange: (isFullSwipe: boolean) => void;
  onPress: () => void;
}

function UnsaveAction({ translation, isRevealed, onFullSwipeChange, onPress }: UnsaveActionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fullSwipeDistance = useWindowDimensions().width * FULL_SWIPE_RATIO;
  useAnimatedReaction(
    () => -translation.get() > fullSwipeDistance,
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe !== Boolean(wasFullSwipe)) scheduleOnRN(onFullSwipeChange, isFullSwipe);
    },
  );
  // Extends the button leftward to fill the gap that a long swipe opens.
  const stretchStyle = useAnimatedStyle(() => ({
    marginLeft: Math.min(0, ACTION_WIDTH + translation.get()),
  }));
  return (
    <Animated.View aria-hidden={!isRevealed} style={styles.action}>
      <Animated.View style={[styles.stretch, stretchStyle]}>
        <Touchable disabled={!isRevealed} onPress={onPress} style={styles.button}>
          <Icon name="star-outline" color="onError" />
          <Text variant="label" color="onError" numberOfLines={1} adjustsFontSizeToFit>
            {t('saved.unsave')}
          </Text>
        </Touchable>
      </Animated.View>
    </Animated.View>
  );
}

/** A short swipe to the left reveals an Unsave button, and a long one unsaves on release. */
export function SwipeToUnsave({ children, onUnsave }: PropsWithChildren<{ onUnsave: () => void }>) {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const [isFullSwipe, setIsFullSwipe] = useState(false);
  return (
    <Swipeable
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      onSwipeableWillOpen={() => isFullSwipe && onUnsave()}
      renderRightActions={(_progress, translation) => (
        <UnsaveAction
          translation={translation}
          isRevealed={isRevealed}
          onFullSwipeChange={setIsFullSwipe}
          onPress={onUnsave}
        />
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  action: { width: ACTION_WIDTH },
  stretch: { flex: 1, paddingLeft: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
