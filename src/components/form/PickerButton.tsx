import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

import { useInputStyles } from './useInputStyles';

interface PickerButtonProps {
  /** The field's name. Screen readers announce "label: text". */
  label: string;
  /** The current value as the user reads it. Empty shows `placeholder`. */
  text?: string;
  placeholder: string;
  icon?: IconName;
  invalid?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** A button in the shape of an input, for a value that is chosen in a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  invalid,
  onPress,
  onClear,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[inputStyles.box, invalid && inputStyles.invalid, styles.row, styles.fill]}
      >
        <Text color={text ? 'text' : 'textSecondary'} style={styles.fill}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size="sm" color="textSecondary" />
      </Touchable>
      {onClear && text ? (
        <IconButton
          icon="close-circle-outline"
          color="textSecondary"
          label={t('common.form.clear', { label })}
          onPress={onClear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
