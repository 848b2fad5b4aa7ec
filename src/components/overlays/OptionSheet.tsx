import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';

import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value extends string | number> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

/** A sheet that offers one choice among `options`. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <RowGroup>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  sheetProps.onClose();
                  onSelect(option.value);
                }}
              >
                <Row
                  title={option.label}
                  subtitle={option.description}
                  icon={option.icon}
                  trailing={
                    <Icon
                      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                      color={isSelected ? 'primary' : 'inputBorder'}
                    />
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
    </Sheet>
  );
}
