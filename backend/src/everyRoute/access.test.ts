import type { Application, Router } from 'express';
import {
  EXAMPLES,
  ROUTE_NAMES,
  sendExample,
  setScene,
  type RouteName,
  type Scene,
} from '../../../dev/testing/routes';
import { outcomeOf, serverForEachTest, type TestCaller } from '../../../dev/testing/server';

type Outcomes = Record<'stranger' | 'removed' | 'member' | 'host', string>;

function anyone(status: number): Outcomes {
  const success = String(status);
  return { stranger: success, removed: success, member: success, host: success };
}

function members(status: number): Outcomes {
  return { ...anyone(status), stranger: '401 unauthorized', removed: '403 removed' };
}

function hosts(status: number): Outcomes {
  return { ...members(status), member: '403 forbidden' };
}

const WHO_MAY: Record<RouteName, Outcomes> = {
  'GET /': anyone(200),
  'GET /server': anyone(200),
  'GET /health': anyone(200),
  'GET /share': anyone(200),
  'GET /invites/:code': anyone(200),
  'GET /join/:code': anyone(200),
  'POST /accounts': anyone(201),
  'POST /sessions': anyone(201),
  'POST /sessions/refresh': anyone(200),
  'GET /password-resets/:code': anyone(200),
  'POST /password-resets/:code': anyone(201),
  'GET /reset/:code': anyone(200),

  'POST /conversations/:id/messages': members(201),
  'POST /conversations/:id/messages (a poll)': members(201),
  'POST /conversations/:id/messages (a file)': members(201),
  'GET /conversations/:id/messages': members(200),
  'PATCH /messages/:id': members(200),
  'DELETE /messages/:id': members(200),
  'GET /changes': members(200),
  'PUT /messages/:id/reactions/:emoji': members(200),
  'DELETE /messages/:id/reactions/:emoji': members(200),
  'PUT /messages/:id/vote': members(200),
  'POST /messages/:id/close-poll': members(200),
  'GET /search': members(200),
  'GET /conversations': members(200),
  'POST /conversations': members(201),
  'PUT /conversations/:id/read': members(204),
  'POST /conversations/:id/call-token': members(201),
  'GET /calls': members(200),
  'POST /attachments': members(201),
  'GET /attachments/:id': members(200),
  'GET /media': members(200),
  'POST /account/avatar': members(200),
  'DELETE /account/avatar': members(200),
  'GET /avatars/:id': members(200),
  'PATCH /account': members(200),
  'PUT /account/password': members(204),
  'DELETE /account': { ...members(204), host: '409 last_host' },
  'DELETE /sessions/current': members(204),
  'GET /members': members(200),
  'GET /presence': members(200),
  'PUT /status': members(200),
  'GET /knocks': members(200),
  'POST /knocks': members(201),
  'GET /notification-prefs': members(200),
  'PATCH /notification-prefs': members(200),

  'POST /conversations (a room)': hosts(201),
  'PATCH /conversations/:id': hosts(200),
  'PATCH /members/:id': hosts(200),
  'DELETE /members/:id': hosts(204),
  'GET /invites': hosts(200),
  'POST /invites': hosts(201),
  'DELETE /invites/:code': hosts(204),
};

let app: Application;
const server = serverForEachTest({
  beforeRoutes: (request, _response, next) => {
    app = request.app;
    next();
  },
});

function routesOf(router: Router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
    return 'stack' in handle ? routesOf(handle as Router) : [];
  });
}

/** Another phone tries signing out, so that the caller can go on. */
async function tryEveryRoute(scene: Scene, caller: TestCaller, otherPhone = caller) {
  const outcomes: Record<string, string> = {};
  for (const route of ROUTE_NAMES) {
    const sender = route === 'DELETE /sessions/current' ? otherPhone : caller;
    outcomes[route] = await outcomeOf(sendExample(sender, route, EXAMPLES[route](scene)));
  }
  return outcomes;
}

function columnOf(who: keyof Outcomes) {
  return Object.fromEntries(Object.entries(WHO_MAY).map(([route, row]) => [route, row[who]]));
}

test('the table has every route of the server', () => {
  const listed = Object.keys(WHO_MAY).map((name) => name.replace(/ \(.*/, ''));

  expect(new Set(listed)).toEqual(new Set(routesOf(app.router)));
});

test('a stranger reaches only the open routes', async () => {
  const scene = await setScene(server, server.host);

  expect(await tryEveryRoute(scene, server.stranger)).toEqual(columnOf('stranger'));
});

test('a removed member reaches only the open routes', async () => {
  const maya = await server.join('maya');
  const scene = await setScene(server, maya);
  await server.host.delete(`/members/${maya.id}`).expect(204);

  expect(await tryEveryRoute(scene, maya)).toEqual(columnOf('removed'));
});

test("a member reaches all but the hosts' routes", async () => {
  const maya = await server.join('maya');
  const scene = await setScene(server, maya);

  expect(await tryEveryRoute(scene, maya, await server.signIn(maya))).toEqual(columnOf('member'));
});

test('a host reaches every route', async () => {
  const { host } = server;
  const scene = await setScene(server, host);

  expect(await tryEveryRoute(scene, host, await server.signIn(host))).toEqual(columnOf('host'));
});
