import { UPLINK_MID, type CallRole } from '@porchlight/contract';
import { Audio, Video, type Direction } from 'node-datachannel';
import { RTP_EXTENSION_URI } from 'werift-rtp';
import {
  AUDIO_LEVEL_EXTENSION_ID,
  PACKET_DURATION,
  SCREEN_SSRC,
  ssrcOfSlot,
  VOICE_SLOT_COUNT,
} from '../packets/streams';

const OPUS_PAYLOAD_TYPE = 111;
const OPUS_PARAMETERS = 'minptime=10;useinbandfec=1;usedtx=1;maxaveragebitrate=32000';
const VP8_PAYLOAD_TYPE = 96;
const VP8_PARAMETERS = 'x-google-start-bitrate=1000';
const SEND_TIME_EXTENSION_ID = 2;

type Media = Audio | Video;

function opus(mid: string, direction: Direction): Audio {
  const audio = new Audio(mid, direction);
  audio.addOpusCodec(OPUS_PAYLOAD_TYPE, OPUS_PARAMETERS);
  audio.parseSdpLine(`a=ptime:${PACKET_DURATION}`);
  audio.parseSdpLine(
    `a=extmap:${AUDIO_LEVEL_EXTENSION_ID} ${RTP_EXTENSION_URI.audioLevelIndication}`,
  );
  return audio;
}

function vp8(mid: string, direction: Direction): Video {
  const video = new Video(mid, direction);
  video.addVideoCodec(VP8_PAYLOAD_TYPE, 'VP8', VP8_PARAMETERS);
  // Without send times, a viewer takes the slow arrival of a large frame for a congested link.
  video.parseSdpLine(`a=extmap:${SEND_TIME_EXTENSION_ID} ${RTP_EXTENSION_URI.absSendTime}`);
  return video;
}

function sentAs(ssrc: number, media: Media): Media {
  const name = media.mid();
  media.addSSRC(ssrc, name, name, name);
  return media;
}

/** The tracks that the relay offers. The client's packets arrive on the first. */
export function mediaFor(role: CallRole): [Media, ...Media[]] {
  if (role === 'share') return [vp8(UPLINK_MID, 'RecvOnly')];
  if (role === 'watch') return [sentAs(SCREEN_SSRC, vp8('screen', 'SendOnly'))];
  const slots = Array.from({ length: VOICE_SLOT_COUNT }, (_, slot) =>
    sentAs(ssrcOfSlot(slot), opus(`slot${slot}`, 'SendOnly')),
  );
  return [opus(UPLINK_MID, 'RecvOnly'), ...slots];
}
