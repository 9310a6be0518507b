import { render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

describe('a touchable', () => {
  it('is at least 44 points each way', () => {
    render(<Touchable />);
    expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44, minWidth: 44 });
  });

  it('takes a taller minimum from its classes', () => {
    render(<Touchable className="min-h-13" />);
    expect(screen.getByRole('button')).toHaveStyle({ minHeight: 52 });
  });
});
