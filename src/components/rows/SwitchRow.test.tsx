import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

it('gives the native switch the row’s title as its label', () => {
  render(<SwitchRow title="Reminder emails" value onValueChange={jest.fn()} />);

  expect(screen.getByLabelText('Reminder emails')).toHaveProp(
    'accessibilityLabel',
    'Reminder emails',
  );
});
