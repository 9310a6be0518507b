import { fireEvent, render, screen } from '@testing-library/react-native';
import { ListRow } from './ListRow';
import { SwitchRow } from './SwitchRow';

describe('a list row', () => {
  it('is a button that speaks its value when it can be pressed', () => {
    render(<ListRow title="Notifications" value="On" onPress={jest.fn()} />);
    expect(screen.getByRole('button')).toHaveAccessibleName('Notifications, On');
  });

  it('is plain text otherwise', () => {
    render(<ListRow title="Version" value="1.0.0" />);
    expect(screen.getByText('1.0.0')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  it('is one stop for a screen reader', () => {
    render(<ListRow title="Version" value="1.0.0" />);
    expect(screen.root).toHaveProp('accessible', true);
  });
});

describe('a switch row', () => {
  it.each([true, false])('flips from %s when pressed', (value) => {
    const onValueChange = jest.fn();
    render(<SwitchRow title="Knocks" value={value} onValueChange={onValueChange} />);
    fireEvent.press(screen.getByRole('switch', { name: 'Knocks', checked: value }));
    expect(onValueChange).toHaveBeenCalledWith(!value);
  });
});
