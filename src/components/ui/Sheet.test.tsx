import { render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { SheetProvider } from '@/components/ui/SheetProvider';

function Page({ isOpen, onClose = jest.fn() }) {
  return (
    <SheetProvider>
      <Text>Page content</Text>
      <Sheet isOpen={isOpen} onClose={onClose} title="Title">
        <Text>Sheet content</Text>
      </Sheet>
    </SheetProvider>
  );
}

test('an open sheet is all that a screen reader can reach', () => {
  render(<Page isOpen />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Page content')).toBeNull();
});

test('closing the sheet makes the page reachable again', () => {
  render(<Page isOpen />);

  screen.rerender(<Page isOpen={false} />);

  expect(screen.getByText('Page content')).toBeOnTheScreen();
});

test('the Android back button closes the sheet instead of the screen', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Page isOpen onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
