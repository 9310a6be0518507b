import type { Conversation } from '@porchlight/contract';
import type { SettableClock } from '../standIns/settableClock';
import type { TestServer } from '../testing/server';
import { Chat } from './Chat';
import { inviteEveryone, type People } from './people';

export interface SampleGroup {
  clock: SettableClock;
  people: People;
  general: Chat;
  gameNight: Chat;
  recipes: Chat;
  trips: Chat;
  movingDay: Chat;
  samAndKofi: Chat;
  samMayaAndLena: Chat;
  mayaAndTheo: Chat;
}

/** The group's first day: everyone joins, and its rooms and DMs are made. */
export async function foundGroup(server: TestServer, clock: SettableClock): Promise<SampleGroup> {
  const people = await inviteEveryone(server);
  const { sam, maya, theo, kofi, lena } = people;
  const chat = ({ id }: Conversation): Chat => new Chat(id, people, clock);

  return {
    clock,
    people,
    general: chat(server.general),
    gameNight: chat(await sam.createRoom('Game night')),
    recipes: chat(await sam.createRoom('Recipes')),
    trips: chat(await sam.createRoom('Trips')),
    movingDay: chat(await sam.createRoom('Moving day')),
    // Only its opener sees an empty DM, so that person writes first.
    samAndKofi: chat(await kofi.openDm(sam)),
    samMayaAndLena: chat(await maya.openDm(sam, lena)),
    mayaAndTheo: chat(await maya.openDm(theo)),
  };
}
