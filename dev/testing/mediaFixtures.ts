import { randomUUID } from 'node:crypto';
import type { Attachment, Message } from '@porchlight/contract';
import { aMessage, deleted } from './fixtures';

export function aFile(fileName: string, fields: Partial<Attachment> = {}): Attachment {
  return {
    id: randomUUID(),
    messageId: null,
    type: 'file',
    storageKey: randomUUID(),
    thumbnailKey: null,
    fileName,
    mime: 'application/pdf',
    bytes: 240 * 1024,
    durationSec: null,
    width: null,
    height: null,
    waveform: null,
    ...fields,
  };
}

export function aPhoto(fileName: string, fields: Partial<Attachment> = {}): Attachment {
  const picture = { mime: 'image/jpeg', thumbnailKey: randomUUID(), width: 1600, height: 1200 };
  return aFile(fileName, { type: 'photo', ...picture, ...fields });
}

export function aVideo(fileName: string): Attachment {
  return aPhoto(fileName, { type: 'video', mime: 'video/mp4', durationSec: 18 });
}

export function aClip(durationSec = 42): Attachment {
  const sound = { mime: 'audio/mp4', durationSec, waveform: [10, 80, 40] };
  return aFile('Voice message.m4a', { type: 'voice', ...sound });
}

export function aMessageWith(attachments: Attachment[], fields: Partial<Message> = {}): Message {
  const messageId = randomUUID();
  const claimed = attachments.map((attachment) => ({ ...attachment, messageId }));
  return aMessage('', { id: messageId, kind: 'attachment', attachments: claimed, ...fields });
}

export function deletedWithFiles(message: Message): Message {
  return { ...deleted(message), attachments: [] };
}
