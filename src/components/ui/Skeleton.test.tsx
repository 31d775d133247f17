import { act, render, screen } from '@testing-library/react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const querySpinner = () =>
  screen.queryByTestId('skeleton-spinner', { includeHiddenElements: true });

test('adds a spinner after one second', () => {
  jest.useFakeTimers();
  render(<Skeleton />);

  act(() => jest.advanceTimersByTime(999));
  expect(querySpinner()).toBeNull();

  act(() => jest.advanceTimersByTime(1));
  expect(querySpinner()).not.toBeNull();
});
