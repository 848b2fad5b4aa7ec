import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../styles/theme';
import { Text } from '../primitives/Text';

import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} centered>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: spacing.xs,
    borderColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.surface },
}));
