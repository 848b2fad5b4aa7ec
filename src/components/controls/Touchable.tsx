import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '../../styles/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed or disabled. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        disabled && { opacity: opacities.disabled },
      ]}
      {...props}
    />
  );
}
