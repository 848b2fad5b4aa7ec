import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import { getLastSearchDate, useSearchStore } from '../../stores/searchState';

export function SearchDatePicker({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { today, date, setDate } = useSearchStore();
  return (
    <DateTimePicker
      mode="date"
      title={t('map.date.title')}
      value={date}
      minimumDate={today}
      maximumDate={getLastSearchDate(today)}
      onConfirm={(value) => {
        onClose();
        setDate(value);
      }}
      onDismiss={onClose}
    />
  );
}
