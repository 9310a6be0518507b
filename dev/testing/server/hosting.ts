import type { Test } from 'supertest';
import { runCommand } from '../../../backend/src/commands/runCommand';
import type { TestMember } from './TestMember';
import { TEST_PASSWORD, type TestServer } from './TestServer';

export async function makeHost(server: TestServer, { id }: TestMember): Promise<void> {
  await server.host.patch(`/members/${id}`, { role: 'host' }).expect(200);
}

export function deleteAccount(member: TestMember, password: string = TEST_PASSWORD): Test {
  return member.delete('/account', { password });
}

export function trySignIn(
  server: TestServer,
  username: string,
  password: string = TEST_PASSWORD,
): Test {
  return server.stranger.post('/sessions', { username, password });
}

/** What the host's commands need to find this server. */
export function variablesOf({ config }: TestServer): Record<string, string> {
  return {
    DATABASE_URL: config.databaseUrl,
    PUBLIC_URL: config.publicUrl,
    DATA_DIR: config.dataDirectory,
  };
}

/** Runs a host's command in this process, on the server's clock. */
export function runHostCommand(server: TestServer, ...words: string[]): Promise<string> {
  return runCommand(words, variablesOf(server), server.clock);
}
