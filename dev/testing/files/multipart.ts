/** A form of one file, in pieces, for sending the file as a stream. */
export const MULTIPART = {
  type: 'multipart/form-data; boundary=porchlight-boundary',
  start:
    '--porchlight-boundary\r\nContent-Disposition: form-data; name="file"; filename="big"\r\n\r\n',
  end: '\r\n--porchlight-boundary--\r\n',
};

export function formLength(fileBytes: number): number {
  return MULTIPART.start.length + fileBytes + MULTIPART.end.length;
}
