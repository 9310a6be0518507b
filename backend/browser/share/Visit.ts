import {
  CallLink,
  systemClock,
  type CallLinkState,
  type CallToken,
  type ServerFrame,
} from '@porchlight/contract';
import type { Api } from './Api';
import { captureScreen } from './capture';
import { loadPlaces, type Place } from './places';
import { Socket } from './Socket';
import { page, showInPlaceOfList, showPlaces, showSharing, showStep } from './view';
import { END_NOTICES, WORDING } from './wording';

const FRAMES_THAT_CHANGE_PLACES = ['ready', 'conversation', 'member', 'voice.session'];

interface Share {
  conversationId: string;
  track: MediaStreamTrack;
  link: CallLink<MediaStreamTrack>;
  status: Exclude<CallLinkState['status'], 'ended'>;
}

/** The page from signing in to signing out. */
export class Visit {
  private readonly socket: Socket;
  private places: Place[] = [];
  private latestLoad: Promise<Place[]> | null = null;
  private share: Share | null = null;
  private isOver = false;

  constructor(private readonly api: Api) {
    this.socket = new Socket(api, {
      onFrame: (frame) => this.receive(frame),
      onDown: () => showInPlaceOfList(WORDING.offline),
      onSessionEnded: (message) => this.end(message),
    });
    showInPlaceOfList(WORDING.loading);
    showStep(page.choosing);
  }

  async startSharing(conversationId: string): Promise<void> {
    const track = await captureScreen();
    if (this.isOver) return track.stop();
    // The browser has a "Stop sharing" button of its own, and a shared window can be closed.
    track.onended = () => this.stopSharing();
    const link = new CallLink({
      role: 'share',
      track,
      clock: systemClock,
      newId: () => crypto.randomUUID(),
      createPeer: () => new RTCPeerConnection({ bundlePolicy: 'max-bundle' }),
      requestToken: () =>
        this.api.request<CallToken>('POST', `/conversations/${conversationId}/call-token`),
      send: (frame) => this.socket.send(frame),
      onState: (state) => this.follow(state),
    });
    this.share = { conversationId, track, link, status: 'connecting' };
    page.preview.srcObject = new MediaStream([track]);
    showStep(page.sharing);
    link.start();
  }

  stopSharing(): void {
    this.share?.link.leave();
  }

  end(notice = ''): void {
    if (this.isOver) return;
    this.isOver = true;
    this.api.signOut();
    this.stopSharing();
    this.socket.close();
    this.latestLoad = null;
    page.conversations.replaceChildren();
    showStep(page.signingIn, notice);
  }

  private receive(frame: ServerFrame): void {
    const link = this.share?.link;
    if (frame.type === 'ready') link?.socketReady();
    if (frame.type === 'call.offer' || frame.type === 'call.closed') link?.receive(frame);
    if (FRAMES_THAT_CHANGE_PLACES.includes(frame.type)) void this.reloadPlaces();
  }

  private async reloadPlaces(): Promise<void> {
    const load = loadPlaces(this.api);
    this.latestLoad = load;
    const places = await load.catch(() => null);
    if (load !== this.latestLoad) return;
    if (!places) return showInPlaceOfList(WORDING.loadFailed);
    this.places = places;
    showPlaces(places);
    this.showShare();
  }

  private follow(state: CallLinkState): void {
    if (!this.share) return;
    if (state.status === 'ended') {
      this.share.track.stop();
      this.share = null;
      page.preview.srcObject = null;
      showStep(page.choosing, END_NOTICES[state.reason]);
    } else {
      this.share.status = state.status;
      this.showShare();
    }
    // What broke the call may also have broken the socket, which a browser is slow to notice.
    const isUnreachable = state.status === 'ended' && state.reason === 'unreachable';
    if (isUnreachable || state.status === 'reconnecting') this.socket.reopen();
  }

  private showShare(): void {
    const { share } = this;
    const place = this.places.find(
      ({ conversationId }) => conversationId === share?.conversationId,
    );
    if (share && place) showSharing(share.status, place);
  }
}
