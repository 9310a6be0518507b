import { randomUUID } from 'node:crypto';
import {
  createAccountSchema,
  DAY,
  HOUR,
  INVITE_GONE_MESSAGE,
  isInviteOpen,
  refreshSessionSchema,
  signInSchema,
  toTime,
  USERNAME_TAKEN_MESSAGE,
  type Clock,
  type Invite,
  type Server,
  type SignedIn,
  type User,
} from '@porchlight/contract';
import { Router } from 'express';
import { Refusal } from '../../../backend/src/errors';
import { parse } from '../../../backend/src/middlewares/parse';
import { aMember } from '../../testing/fixtures';

export const FAKE_PASSWORD = 'porch light on';

/** Sign-up and sign-in in memory, under the contract's invite rules. */
export class FakeAccounts {
  private readonly invites = new Map<string, Invite>();
  private readonly accounts = new Map<string, { user: User; password: string }>();
  private readonly refreshTokens = new Map<string, User>();

  constructor(
    private readonly server: Server,
    private readonly clock: Clock,
    members: User[],
  ) {
    for (const user of members) this.accounts.set(user.username, { user, password: FAKE_PASSWORD });
  }

  get members(): User[] {
    return [...this.accounts.values()].map((account) => account.user);
  }

  addInvite(fields: Partial<Invite> = {}): Invite {
    const code = fields.code ?? 'K7QM4XRD9HTW';
    const link = `${this.server.baseUrl}/join/${code}`;
    const expiresAt = toTime(this.clock.now() + DAY);
    const invite = {
      code,
      link,
      expiresAt,
      createdBy: null,
      maxUses: 1,
      uses: 0,
      revoked: false,
      ...fields,
    };
    this.invites.set(code, invite);
    return invite;
  }

  signIn(user: User): SignedIn {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    const expiresAt = toTime(this.clock.now() + HOUR);
    this.refreshTokens.set(tokens.refreshToken, user);
    const session = { serverId: this.server.id, userId: user.id, expiresAt, ...tokens };
    return { server: this.server, user, session };
  }

  /** From now on every refresh is refused, until the next sign-in. */
  endSessions(): void {
    this.refreshTokens.clear();
  }

  router(): Router {
    return Router()
      .get('/invites/:code', (request, response) => {
        this.requireOpen(request.params.code);
        response.json({ server: this.server });
      })
      .post('/accounts', (request, response) => {
        response.status(201).json(this.create(request.body));
      })
      .post('/sessions', (request, response) => {
        const { username, password } = parse(signInSchema, request.body);
        const account = this.accounts.get(username);
        if (account?.password !== password) {
          throw new Refusal('wrong_credentials', 'That username or password is not right.');
        }
        response.status(201).json(this.signIn(account.user));
      })
      .post('/sessions/refresh', (request, response) => {
        const user = this.refreshTokens.get(parse(refreshSessionSchema, request.body).refreshToken);
        if (!user) throw new Refusal('unauthorized', 'Your session has ended. Sign in again.');
        response.json({ session: this.signIn(user).session });
      });
  }

  private requireOpen(code: string): Invite {
    const invite = this.invites.get(code);
    if (invite && isInviteOpen(invite, this.clock.now())) return invite;
    throw new Refusal('invite_gone', INVITE_GONE_MESSAGE);
  }

  private create(body: unknown): SignedIn {
    const { inviteCode, username, displayName, password } = parse(createAccountSchema, body);
    const invite = this.requireOpen(inviteCode);
    if (this.accounts.has(username)) {
      throw new Refusal('taken', USERNAME_TAKEN_MESSAGE, { field: 'username' });
    }
    const user = aMember(displayName, { username });
    invite.uses += 1;
    this.accounts.set(username, { user, password });
    return this.signIn(user);
  }
}
