import { Switch } from 'react-native-paper';

import { useTheme } from '../../styles/theme';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row with the platform's switch, labelled by the row's title. */
export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      accessory={
        <Switch
          // React Native's Switch does not pass `aria-label` to the native view.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={disabled}
          color={colors.primary}
          onValueChange={onValueChange}
        />
      }
    />
  );
}
