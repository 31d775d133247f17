import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

test('text that shrinks to fit has no fixed line height', () => {
  render(<AppText adjustsFontSizeToFit>Correct</AppText>);

  expect(StyleSheet.flatten(screen.getByText('Correct').props.style).lineHeight).toBeUndefined();
});
