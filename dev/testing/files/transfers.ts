import { toFormFields, type Attachment, type Message } from '@porchlight/contract';
import type { Test } from 'supertest';
import { bodyOf, type TestCaller, type TestMember } from '../server/TestMember';
import type { TestFile } from './fixtures';

/** The request itself, for a test of its answer. */
export function requestUpload(caller: TestCaller, file: TestFile, path = '/attachments'): Test {
  const { data, name, poster, ...fields } = file;
  const request = caller.post(path).field(toFormFields(fields));
  const withPoster = poster ? request.attach('poster', poster, 'poster.jpg') : request;
  return withPoster.attach('file', data, name);
}

export function upload(member: TestMember, file: TestFile): Promise<Attachment> {
  return bodyOf(requestUpload(member, file));
}

/** Uploads the files, and sends them as one message. */
export async function share(
  member: TestMember,
  conversationId: string,
  files: TestFile[],
  caption = '',
): Promise<Message> {
  const uploads = await Promise.all(files.map((file) => upload(member, file)));
  return member.send(conversationId, caption, { attachmentIds: uploads.map(({ id }) => id) });
}

export function download(member: TestMember, key: string | null): Promise<Buffer> {
  return bodyOf(member.get(`/attachments/${key}`).responseType('blob'));
}
