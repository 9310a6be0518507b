import { randomUUID } from 'node:crypto';
import {
  toTime,
  visibleText,
  type Conversation,
  type UpdateRoomRequest,
  type User,
} from '@porchlight/contract';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../db/database';
import { conversations, readMarkers } from '../../db/schema/conversations';
import { serverState } from '../../db/schema/server';
import { Refusal } from '../../errors';
import type { Needs } from '../../services';
import type { Draft } from '../../writer/insertMessages';
import type { Write } from '../../writer/Write';
import type { Viewer } from '../sessions/sessions.service';
import { loadLastMessages } from './conversationViews';

/** Its sender is the member whom it names, so it is erased with their account. */
function systemMessage(conversationId: string, senderId: string, body: string): Draft {
  const id = randomUUID();
  return { id, conversationId, senderId, body, kind: 'system', searchText: '', replyToId: null };
}

/** Upper case, because there "ß" meets "ss", and the two Greek sigmas meet. */
function comparable(name: string | null): string {
  return visibleText(name ?? '')
    .normalize('NFKC')
    .toUpperCase();
}

export class RoomsService {
  constructor(
    private readonly needs: Needs<
      'clock' | 'conversationDirectory' | 'conversations' | 'memberDirectory' | 'writer'
    >,
  ) {}

  async create(viewer: Viewer, name: string): Promise<Conversation> {
    const id = randomUUID();
    await this.needs.writer.transact(async (write) => {
      this.requireFreeName(name, id);
      const createdAt = toTime(this.needs.clock.now());
      await write.transaction.insert(conversations).values({ id, kind: 'room', name, createdAt });
      await this.needs.conversations.publish(write, id);
    });
    return this.needs.conversations.get(viewer, id);
  }

  async update(viewer: Viewer, id: string, change: UpdateRoomRequest): Promise<Conversation> {
    await this.needs.writer.transact(async (write) => {
      const room = this.needs.conversationDirectory.seenBy(viewer.userId, id);
      if (room.kind === 'dm') throw new Refusal('conflict', 'A DM cannot be renamed or archived.');
      const { name = room.name, archived = room.archived } = change;
      this.requireFreeName(name, id);

      const isThisRoom = eq(conversations.id, id);
      await write.transaction.update(conversations).set({ name, archived }).where(isThisRoom);
      await this.needs.conversations.publish(write, id);
      if (name === room.name) return;
      const host = this.needs.memberDirectory.find(viewer.userId);
      const sentence = `${host?.displayName} renamed the room to ${name}`;
      await write.createMessage(systemMessage(id, viewer.userId, sentence));
    });
    return this.needs.conversations.get(viewer, id);
  }

  /** Gives a newcomer the rooms' history with nothing bold, and says that they joined. */
  async welcome(write: Write, newcomer: User): Promise<void> {
    const { transaction } = write;
    const rooms = this.needs.conversationDirectory.rooms();
    const roomIds = rooms.map((room) => room.id);
    for (const { conversationId, createdAt } of await loadLastMessages(transaction, roomIds)) {
      const marker = { conversationId, userId: newcomer.id, lastReadAt: createdAt };
      await transaction.insert(readMarkers).values(marker);
    }

    const { welcomeRoomId } = onlyRow(await transaction.select().from(serverState));
    if (rooms.some((room) => room.id === welcomeRoomId && room.archived)) return;
    const sentence = `${newcomer.displayName} joined`;
    await write.createMessage(systemMessage(welcomeRoomId, newcomer.id, sentence));
  }

  private requireFreeName(name: string | null, roomId: string): void {
    const others = this.needs.conversationDirectory.rooms().filter((room) => room.id !== roomId);
    const clash = others.find((room) => comparable(room.name) === comparable(name));
    if (!clash) return;
    const room = clash.archived ? 'An archived room' : 'Another room';
    throw new Refusal('taken', `${room} already has that name.`, { field: 'name' });
  }
}
