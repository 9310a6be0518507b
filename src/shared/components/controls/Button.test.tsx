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

  it('cannot submit again while loading', () => {
    expect(pressSave({ loading: true })).not.toHaveBeenCalled();
  });

  it('tells a screen reader that it is loading', () => {
    render(<Button label="Save" loading />);
    expect(screen.getByRole('button')).toBeBusy();
  });
});
