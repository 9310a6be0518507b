import { performance } from 'node:perf_hooks';
import type { CallRole } from '@porchlight/contract';
import type { CallPort } from './network/callPort';
import { MediaConnection } from './network/MediaConnection';
import type { Attachment, Peer } from './peer';
import type { RelayCommand, RelayEvent } from './relay';
import { ScreenForwarder } from './screen/ScreenForwarder';
import { VoiceForwarder } from './voice/VoiceForwarder';

const TICK_INTERVAL = 100;

interface Call {
  voice: VoiceForwarder;
  screen: ScreenForwarder;
}

interface Line {
  callId: string;
  connection: MediaConnection;
  /** Null until the connection is ready for packets. */
  attachment: Attachment | null;
}

/** Carries out the server's commands, and attaches each connection to its call's forwarders. */
export class Switchboard {
  private readonly calls = new Map<string, Call>();
  private readonly lines = new Map<string, Line>();

  constructor(
    private readonly callPort: CallPort,
    private readonly emit: (event: RelayEvent) => void,
  ) {
    setInterval(() => this.tick(performance.now()), TICK_INTERVAL);
  }

  async obey(command: RelayCommand): Promise<void> {
    const { connectionId } = command;
    try {
      if (command.type === 'open') await this.open(connectionId, command.callId, command.role);
      else if (command.type === 'close') this.close(connectionId);
      else this.lines.get(connectionId)?.connection.accept(command.sdp);
    } catch {
      // An answer that the library cannot read costs its sender the connection, and nobody else.
      this.lose(connectionId);
    }
  }

  private async open(connectionId: string, callId: string, role: CallRole): Promise<void> {
    const connection = new MediaConnection(role, this.callPort, {
      onOpen: () => this.connect(connectionId, role),
      onPacket: (packet) => this.receive(connectionId, packet),
      onLost: () => this.lose(connectionId),
    });
    this.lines.set(connectionId, { callId, connection, attachment: null });
    this.emit({ type: 'offer', connectionId, sdp: await connection.offer() });
  }

  private connect(connectionId: string, role: CallRole): void {
    const line = this.lines.get(connectionId);
    if (!line || line.attachment) return;
    line.attachment = this.attach(connectionId, role, line.connection, this.callOf(line.callId));
    this.emit({ type: 'connected', connectionId });
  }

  private attach(connectionId: string, role: CallRole, peer: Peer, call: Call): Attachment {
    if (role === 'share') return call.screen.addSharer(peer);
    if (role === 'watch') return call.screen.addViewer(peer, () => this.lose(connectionId));
    return call.voice.add(peer, (speaking) =>
      this.emit({ type: 'speaking', connectionId, speaking }),
    );
  }

  private callOf(callId: string): Call {
    const call = this.calls.get(callId) ?? {
      voice: new VoiceForwarder(),
      screen: new ScreenForwarder(),
    };
    this.calls.set(callId, call);
    return call;
  }

  private receive(connectionId: string, packet: Buffer): void {
    try {
      this.lines.get(connectionId)?.attachment?.receive(packet, performance.now());
    } catch (error) {
      // Reading past the end of a malformed packet only drops that packet.
      if (!(error instanceof RangeError)) throw error;
    }
  }

  private tick(now: number): void {
    for (const { voice, screen } of this.calls.values()) {
      voice.tick(now);
      screen.tick(now);
    }
  }

  private lose(connectionId: string): void {
    this.close(connectionId);
    this.emit({ type: 'lost', connectionId });
  }

  private close(connectionId: string): void {
    const line = this.lines.get(connectionId);
    if (!line) return;
    this.lines.delete(connectionId);
    line.attachment?.detach();
    line.connection.close();
    const isCallEmpty = ![...this.lines.values()].some(({ callId }) => callId === line.callId);
    if (isCallEmpty) this.calls.delete(line.callId);
  }
}
