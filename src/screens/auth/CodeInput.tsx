import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyles } from '../../components/form/useInputStyles';
import { Text } from '../../components/primitives/Text';
import { fonts, sizes, spacing, typography } from '../../styles/theme';

export const CODE_LENGTH = 6;

/** The boxes share the screen's width, so their digits cannot grow further. */
const MAX_DIGIT_SCALE = 1.4;

/** Returns the digits of `text`. A whole code in the pasted part replaces `previousCode`. */
function parseCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = /\b\d{3}[\s-]?\d{3}\b/.exec(insertedText)?.[0];
  return (pastedCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeInputProps {
  value: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, which receives typing, paste and autofill. */
export function CodeInput({ value, invalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.box,
              index === activeIndex && inputStyles.focused,
              invalid && inputStyles.invalid,
            ]}
          >
            <Text maxFontSizeMultiplier={MAX_DIGIT_SCALE} style={styles.digit}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label={t('auth.code.label')}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) => onChange(parseCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control + spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  digit: { ...typography.title, fontFamily: fonts.semiBold },
  // iOS sends no touches to a view whose opacity is below 0.01, which would prevent pasting.
  input: { opacity: 0.02, color: 'transparent' },
});
