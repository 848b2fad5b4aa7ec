import { useTranslation } from 'react-i18next';

import type { ReminderChoice } from '../../api/types';
import { OptionSheet } from '../overlays/OptionSheet';
import type { SheetProps } from '../overlays/Sheet';
import type { IconName } from '../primitives/Icon';

const CHOICES: { value: ReminderChoice; icon: IconName }[] = [
  { value: 'none', icon: 'notifications-off-outline' },
  { value: 'start', icon: 'play-outline' },
  { value: 'end', icon: 'flag-outline' },
  { value: 'both', icon: 'notifications-outline' },
];

interface ReminderSheetProps extends Omit<SheetProps, 'children'> {
  value: ReminderChoice;
  onSelect: (reminder: ReminderChoice) => void;
}

/** Offers the four reminder choices. */
export function ReminderSheet(props: ReminderSheetProps) {
  const { t } = useTranslation();
  const options = CHOICES.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`saved.choices.${value}`),
    description: t(`saved.choiceDescriptions.${value}`),
  }));
  return <OptionSheet options={options} {...props} />;
}
