import { render, screen } from '@testing-library/react-native';

import { ActionButton } from '../ActionButton';

test('focusable={false} reaches the pressable, so a pedal key cannot press the button', () => {
  render(<ActionButton label="Done" focusable={false} onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Done' })).toHaveProp('focusable', false);
});
