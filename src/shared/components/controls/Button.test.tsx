import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, type ButtonProps } from './Button';

function pressSave(props: Partial<ButtonProps> = {}) {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onPress;
}

describe('a button', () => {
  it('acts when pressed', () => {
    expect(pressSave()).toHaveBeenCalledTimes(1);
  });

  it('does nothing while disabled', () => {
    expect(pressSave({ disabled: true })).not.toHaveBeenCalled();
  });

  it('is busy while loading, and cannot submit twice', () => {
    expect(pressSave({ loading: true })).not.toHaveBeenCalled();
    expect(screen.getByRole('button')).toBeBusy();
  });
});
