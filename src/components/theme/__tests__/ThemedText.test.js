import { render, screen } from '@testing-library/react-native';

import { FONTS } from '../../../constants/theme';
import { formatKey } from '../../../lib/chords/keys';
import { ThemedText } from '../ThemedText';

test('an accidental is drawn in the accidental font', () => {
  render(<ThemedText>B♭m</ThemedText>);

  expect(screen.getByText('♭')).toHaveStyle({ fontFamily: FONTS.accidental });
});

test('a key with an accidental is still one text', () => {
  render(<ThemedText>Key of {formatKey('F#m')}</ThemedText>);

  expect(screen.getByText('Key of F♯m')).toBeOnTheScreen();
});
