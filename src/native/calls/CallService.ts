import type { Cancel } from '@porchlight/contract';
import type { CallCommand, CallNotice, OngoingCall } from '../../shared/device/calls';
import type { NotificationCenter } from '../NotificationCenter';

const COMMANDS: CallCommand[] = ['mute', 'unmute', 'leave'];

function commandsFor({ hasMicrophone, isMuted }: CallNotice): CallCommand[] {
  if (!hasMicrophone) return ['leave'];
  return [isMuted ? 'unmute' : 'mute', 'leave'];
}

/** The ongoing call on Android: the foreground service, whose notification has Mute and Leave. */
export class CallService implements OngoingCall {
  constructor(private readonly center: NotificationCenter) {}

  show(notice: CallNotice): void {
    const { title, status, hasMicrophone, labels } = notice;
    void this.center.holdService('call', {
      channel: { id: 'calls', name: labels.channel, loudness: 'visible' },
      title,
      body: status,
      actions: commandsFor(notice).map((command) => ({ id: command, title: labels[command] })),
      // Android ends an app that claims the microphone without the permission.
      types: hasMicrophone ? ['microphone', 'mediaPlayback'] : ['mediaPlayback'],
    });
  }

  hide(): void {
    void this.center.releaseService('call');
  }

  onCommand(listener: (command: CallCommand) => void): Cancel {
    return this.center.onPress(({ actionId }) => {
      const command = COMMANDS.find((known) => known === actionId);
      if (command) listener(command);
    });
  }
}
