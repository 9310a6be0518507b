import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import { ScreenView } from './ScreenView';

jest.mock('react-native-webrtc', () => ({ RTCView: 'RTCView' }));

it('draws every pixel of a screen that is larger than its place', () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  render(
    <ScreenView
      track={{ enabled: true }}
      size={{ width: 320, height: 180 }}
      onPicture={jest.fn()}
    />,
  );
  const video = screen.UNSAFE_getByType(RTCView);

  fireEvent(video, 'dimensionsChange', { nativeEvent: { width: 1920, height: 1080 } });

  expect(video).toHaveStyle({ width: 640, height: 360, transform: [{ scale: 0.5 }] });
});
