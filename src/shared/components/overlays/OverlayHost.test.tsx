import { SECOND } from '@porchlight/contract';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { OverlayHost, Text, useConfirm, usePickOption, useSheets, useToast } from '..';
import { createManualClock } from '../../../../dev/standIns/manualClock';
import { createMemoryDevice } from '../../../../dev/standIns/memoryDevice';
import { renderWithKit } from '../../../../dev/testing/renderWithKit';

jest.useFakeTimers();

function useOverlays() {
  return {
    sheets: useSheets(),
    toast: useToast(),
    confirm: useConfirm(),
    pickOption: usePickOption(),
  };
}

function renderHost() {
  const clock = createManualClock();
  let overlays!: ReturnType<typeof useOverlays>;
  function Host() {
    overlays = useOverlays();
    return <OverlayHost banner={<Text>Maya knocked</Text>} />;
  }
  renderWithKit(<Host />, createMemoryDevice({ clock }));
  return { ...overlays, clock };
}

async function animate(action: () => unknown) {
  act(() => void action());
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
  // One slide may lead to another, which starts only once React has drawn.
  await act(() => jest.advanceTimersByTimeAsync(SECOND));
}

const press = (name: string) => animate(() => fireEvent.press(screen.getByLabelText(name)));

describe('a sheet', () => {
  it('closes on a tap outside it', async () => {
    const { sheets } = renderHost();
    await animate(() => sheets.open(<Text>Theo</Text>));
    await press('Dismiss');
    expect(screen.queryByText('Theo')).toBeNull();
  });

  it('closes on Android’s back button', async () => {
    const { sheets } = renderHost();
    await animate(() => sheets.open(<Text>Theo</Text>));
    await animate(() => fireEvent(screen.getByText('Theo'), 'requestClose'));
    expect(screen.queryByText('Theo')).toBeNull();
  });

  it('closes even if it is still sliding in', async () => {
    const { sheets } = renderHost();
    const onHidden = jest.fn();
    act(() => sheets.open(<Text>Theo</Text>));
    await animate(() => sheets.close().then(onHidden));
    expect(onHidden).toHaveBeenCalled();
  });

  it('opens while the last one is still sliding out', async () => {
    const { sheets } = renderHost();
    await animate(() => sheets.open(<Text>Theo</Text>));
    act(() => void sheets.close());
    await animate(() => sheets.open(<Text>Ines</Text>));
    expect(screen.getByText('Ines')).toBeOnTheScreen();
    expect(screen.queryByText('Theo')).toBeNull();
  });

  it('does not cover the banner', async () => {
    const { sheets } = renderHost();
    await animate(() => sheets.open(<Text>Theo</Text>));
    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByText('Maya knocked')).toBeOnTheScreen();
  });

  it('leaves the banner behind when it closes', async () => {
    const { sheets } = renderHost();
    await animate(() => sheets.open(<Text>Theo</Text>));
    await press('Dismiss');
    expect(screen.getByText('Maya knocked')).toBeOnTheScreen();
  });

  it('stays upright over an upright screen, however an iPhone is held', async () => {
    const { sheets } = renderHost();
    await animate(() => sheets.open(<Text>Theo</Text>));
    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual(['portrait']);
  });
});

describe('a question', () => {
  it.each([
    ['Remove Ravi', true],
    ['Cancel', false],
    ['Dismiss', false],
  ])('takes %s as %s', async (button, expected) => {
    const { confirm } = renderHost();
    const onAnswer = jest.fn();
    await animate(() => confirm({ title: 'Sure?', confirmLabel: 'Remove Ravi' }).then(onAnswer));
    await press(button);
    expect(onAnswer).toHaveBeenCalledWith(expected);
  });
});

describe('a list of options', () => {
  async function askForExpiry() {
    const { pickOption } = renderHost();
    const onAnswer = jest.fn();
    const options = [
      { value: 1, label: 'A day' },
      { value: 7, label: 'A week' },
    ];
    await animate(() => pickOption({ title: 'Expires', options, selected: 7 }).then(onAnswer));
    return onAnswer;
  }

  it('ticks the current one', async () => {
    await askForExpiry();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('A week');
  });

  it('gives the one that was picked', async () => {
    const onAnswer = await askForExpiry();
    await press('A day');
    expect(onAnswer).toHaveBeenCalledWith(1);
  });
});

describe('a toast', () => {
  it('gets its full time after replacing another, then goes', () => {
    const { toast, clock } = renderHost();
    act(() => toast.show('Saved'));
    act(() => clock.advance(2 * SECOND));
    act(() => toast.show('Copied'));
    act(() => clock.advance(2 * SECOND));
    expect(screen.getByRole('alert')).toHaveTextContent('Copied');
    act(() => clock.advance(SECOND));
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
