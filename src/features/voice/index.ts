export { JoinVoiceButton } from './components/JoinVoiceButton';
export { LiveCallCards } from './components/LiveCallCards';
export { MiniBar } from './components/MiniBar';
export { VoiceBar } from './components/VoiceBar';
export { useIsInCall } from './hooks/useCall';
export { useCallFailureToasts } from './hooks/useCallFailureToasts';
export { ScreenViewerScreen } from './screens/ScreenViewerScreen/ScreenViewerScreen';
export { VoiceRoomScreen } from './screens/VoiceRoomScreen/VoiceRoomScreen';
export { Voice, VoiceProvider } from './services/Voice';
