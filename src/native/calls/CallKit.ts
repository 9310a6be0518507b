import type { Cancel } from '@porchlight/contract';
import CallKeep, { AudioSessionMode } from 'react-native-callkeep';
import { RTCAudioSession } from 'react-native-webrtc';
import { v4 as createId } from 'uuid';
import { displayName } from '../../../app.json';
import type { CallCommand, CallNotice, OngoingCall } from '../../shared/device/calls';
import { Listeners } from '../../shared/utils/Listeners';

const SETTINGS = {
  ios: {
    appName: displayName,
    imageName: 'CallKitLogo',
    handleType: 'generic',
    supportsVideo: false,
    // Recents are copied to iCloud, and a room's name is the group's own business.
    includesCallsInRecents: false,
    audioSession: { mode: AudioSessionMode.voiceChat },
  },
  // The types ask for it, but the library is linked on iOS alone.
  android: {
    alertTitle: '',
    alertDescription: '',
    cancelButton: '',
    okButton: '',
    additionalPermissions: [],
  },
};

const NO_TELEPHONE_FEATURES = {
  supportsHolding: false,
  supportsDTMF: false,
  supportsGrouping: false,
  supportsUngrouping: false,
};

/** The ongoing call on iOS. Nothing waits for CallKit, so a call that it refuses still goes on. */
export class CallKit implements OngoingCall {
  private readonly commands = new Listeners<CallCommand>();
  private call: (CallNotice & { id: string }) | null = null;

  constructor() {
    void CallKeep.setup(SETTINGS);
    CallKeep.addEventListener('didActivateAudioSession', () => {
      RTCAudioSession.audioSessionDidActivate();
      this.describeCall();
    });
    CallKeep.addEventListener('didDeactivateAudioSession', () =>
      RTCAudioSession.audioSessionDidDeactivate(),
    );
    CallKeep.addEventListener('didPerformSetMutedCallAction', ({ callUUID, muted }) => {
      if (callUUID === this.call?.id) this.followMute(muted);
    });
    CallKeep.addEventListener('endCall', ({ callUUID }) => {
      if (callUUID === this.call?.id) this.followEnd();
    });
    CallKeep.addEventListener('didResetProvider', () => this.followEnd());
  }

  show(notice: CallNotice): void {
    const before = this.call;
    const id = before?.id ?? createId();
    this.call = { ...notice, id };
    if (!before) CallKeep.startCall(id, notice.title, notice.title, 'generic');
    else if (notice.isMuted !== before.isMuted) CallKeep.setMutedCall(id, notice.isMuted);
  }

  hide(): void {
    if (this.call) CallKeep.endCall(this.call.id);
    this.call = null;
  }

  onCommand(listener: (command: CallCommand) => void): Cancel {
    return this.commands.add(listener);
  }

  private followMute(isMuted: boolean): void {
    // CallKit also reports the changes that the app itself asked for.
    if (!this.call || isMuted === this.call.isMuted) return;
    // Its button cannot be hidden from a member who only listens, so it springs back.
    if (!this.call.hasMicrophone) return CallKeep.setMutedCall(this.call.id, this.call.isMuted);
    this.call.isMuted = isMuted;
    this.commands.emit(isMuted ? 'mute' : 'unmute');
  }

  private followEnd(): void {
    this.call = null;
    this.commands.emit('leave');
  }

  /** CallKit takes news of a call only once it has accepted that call. */
  private describeCall(): void {
    if (!this.call) return;
    const { id, title, isMuted } = this.call;
    CallKeep.reportConnectedOutgoingCallWithUUID(id);
    CallKeep.updateDisplay(id, title, title, { ios: NO_TELEPHONE_FEATURES });
    if (isMuted) CallKeep.setMutedCall(id, true);
  }
}
