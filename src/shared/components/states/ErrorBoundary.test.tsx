import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from '..';
import { renderWithKit } from '../../../../dev/testing/renderWithKit';

afterEach(() => jest.restoreAllMocks());

describe('a screen that throws', () => {
  it('can be tried again', () => {
    jest.spyOn(console, 'error').mockImplementation();
    let isBroken = true;
    function Fragile() {
      if (isBroken) throw new Error('Broken');
      return <Text>Rooms</Text>;
    }
    renderWithKit(<Fragile />);

    isBroken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Rooms')).toBeOnTheScreen();
  });
});
