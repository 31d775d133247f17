import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

test.each(['primary', 'tonal'])('a %s button reports a press', (variant) => {
  const onPress = jest.fn();
  render(<Button label="Save" variant={variant} onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each(['isDisabled', 'isPending', 'isLocked'])('a button ignores presses while %s', (flag) => {
  render(<Button label="Save" onPress={jest.fn()} {...{ [flag]: true }} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
