import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../../components/primitives/Icon';
import { IconDisc } from '../../components/primitives/IconDisc';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../styles/theme';

/** With less height or larger text, the disc would push the step's field under the keyboard. */
const MIN_HEIGHT_FOR_DISC = 800;

interface StepHeaderProps {
  icon: IconName;
  title: string;
  message: string;
  /** Follows `message` on a line of its own. */
  emphasis?: string;
}

export function StepHeader({ icon, title, message, emphasis }: StepHeaderProps) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {height / fontScale >= MIN_HEIGHT_FOR_DISC && (
        <View style={styles.disc}>
          <IconDisc icon={icon} />
        </View>
      )}
      <Text variant="display" centered>
        {title}
      </Text>
      <Text color="textSecondary" centered>
        {message}
        {emphasis ? <Text variant="bodyStrong">{`\n${emphasis}`}</Text> : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: spacing.sm },
  disc: { marginVertical: spacing.sm },
});
