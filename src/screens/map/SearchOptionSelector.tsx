import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { SearchKind } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { Chip, useChipStyles } from '../../components/controls/Chip';
import { Sheet } from '../../components/overlays/Sheet';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { useSearchStore } from '../../stores/searchState';
import { useTheme } from '../../styles/theme';

const OPTIONS: SearchKind[] = ['all', 'event', 'exhibition', 'site'];

function OptionPicker(props: PickerProps<SearchKind>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const option = useSearchStore((state) => state.option);
  const setOption = useSearchStore((state) => state.setOption);
  return (
    <Picker
      accessibilityLabel={t('map.option.title')}
      selectedValue={option}
      onValueChange={(value) => setOption(value)}
      {...props}
    >
      {OPTIONS.map((value) => (
        <Picker.Item
          key={value}
          value={value}
          label={t(`map.option.${value}`)}
          color={colors.text}
        />
      ))}
    </Picker>
  );
}

/** The iOS picker is a wheel, too tall for the bar, so a chip opens it in a sheet. */
function WheelSelector({ label }: { label: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="options-outline"
        trailingIcon="chevron-down"
        label={label}
        aria-label={t('map.option.label', { option: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('map.option.title')} onClose={() => setIsOpen(false)}>
        <OptionPicker />
        <Button label={t('map.option.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

/** A closed dropdown cannot take the app's font or shape, so it lies transparent over a chip. */
function DropdownSelector({ label }: { label: string }) {
  const chipStyles = useChipStyles();
  return (
    <View>
      <View aria-hidden style={chipStyles.chip}>
        <Icon name="options-outline" size="sm" />
        <Text variant="label">{label}</Text>
        <Icon name="chevron-down" size="xs" />
      </View>
      <OptionPicker
        mode="dropdown"
        dropdownIconColor="transparent"
        style={[StyleSheet.absoluteFill, styles.dropdown]}
      />
    </View>
  );
}

export function SearchOptionSelector() {
  const { t } = useTranslation();
  const label = t(`map.option.${useSearchStore((state) => state.option)}`);
  return Platform.OS === 'ios' ? (
    <WheelSelector label={label} />
  ) : (
    <DropdownSelector label={label} />
  );
}

const styles = StyleSheet.create({
  dropdown: { width: '100%', borderWidth: 0, color: 'transparent', backgroundColor: 'transparent' },
});
