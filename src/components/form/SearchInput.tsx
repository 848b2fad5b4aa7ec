import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../styles/theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';

import { Input, type InputProps } from './Input';

const MAX_QUERY_LENGTH = 150;

interface SearchInputProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

/** A pill-shaped search box with a clear button. */
export function SearchInput({ label, ...props }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[styles.input, props.value !== '' && styles.clearable]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size="sm" color="textSecondary" />
      </View>
      {props.value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.form.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: sizes.icon.sm + spacing.md + spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  clearable: { paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
