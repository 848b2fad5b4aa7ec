import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { WeekdayField } from './WeekdayField';

function WeekdayForm() {
  const { control } = useForm({ defaultValues: { weekdays: [] } });
  return <WeekdayField control={control} name="weekdays" label="Days" />;
}

test('a toggle does not grow, which on a phone would add a blank line to the field', () => {
  render(<WeekdayForm />);

  expect(screen.getByRole('checkbox', { name: 'Monday' })).not.toHaveStyle({ flexGrow: 1 });
});
