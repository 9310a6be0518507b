import { TaskQueue } from '@porchlight/contract';
import type { MediaTrack, Microphone } from '../../../shared/device/calls';
import type { Device } from '../../../shared/device/Device';
import type { MicrophoneState } from './callState';

/** One call's microphone. It opens at most once, and never stays open after `close`. */
export class CallMicrophone {
  private readonly attempts = new TaskQueue();
  private microphone: Microphone | null = null;
  private isClosed = false;

  constructor(private readonly device: Pick<Device, 'calls' | 'permissions'>) {}

  get track(): MediaTrack | null {
    return this.microphone?.track ?? null;
  }

  /** It shows no prompt, and the track starts silent. */
  open(): Promise<MicrophoneState> {
    return this.attempts.run(() => this.tryToOpen()).catch(() => 'unavailable');
  }

  setMuted(isMuted: boolean): void {
    if (this.track) this.track.enabled = !isMuted;
  }

  close(): void {
    this.isClosed = true;
    this.microphone?.close();
    this.microphone = null;
  }

  private async tryToOpen(): Promise<MicrophoneState> {
    if (this.microphone) return 'open';
    if (!(await this.device.permissions.isGranted('microphone'))) return 'denied';
    this.microphone = await this.device.calls.openMicrophone();
    this.setMuted(true);
    if (this.isClosed) this.close();
    return 'open';
  }
}
