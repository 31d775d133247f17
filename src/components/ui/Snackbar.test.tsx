import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { Snackbar } from '@/components/ui/Snackbar';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function renderSnackbar(footer) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen footer={footer}>
        <Snackbar message="Saved" onDismiss={jest.fn()} />
      </Screen>
    </SafeAreaInsetsContext>,
  );
  return screen.root.findByProps({ role: 'status' });
}

test('a snackbar clears the system navigation bar', () => {
  expect(renderSnackbar(null).props.style).toContainEqual(expect.objectContaining({ bottom: 48 }));
});

test('a snackbar stays close to a footer, which clears the navigation bar itself', () => {
  expect(renderSnackbar(<Text>Footer</Text>).props.style).toContainEqual(
    expect.objectContaining({ bottom: 16 }),
  );
});
