/** A client, as a forwarder sees it. */
export interface Peer {
  /** Sends RTP or RTCP. The bytes are copied at once, so the caller may change them afterwards. */
  send: (packet: Buffer) => void;
}

/** A client's place at a forwarder. Times are milliseconds on a clock that never steps back. */
export interface Attachment {
  receive: (packet: Buffer, now: number) => void;
  detach: () => void;
}
