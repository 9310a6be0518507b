import type { Test } from 'supertest';
import type { Method, TestCaller } from '../server';
import type { Example, RouteName } from './examples';

function asText(value: unknown): string {
  return typeof value === 'string' ? value : String(JSON.stringify(value));
}

/** Byte by byte, since `encodeURIComponent` refuses half of a surrogate pair. */
function inAddress(value: unknown): string {
  return Buffer.from(asText(value)).toString('hex').replace(/../g, '%$&');
}

export function sendExample(caller: TestCaller, route: RouteName, example: Example): Test {
  const { parameters = {}, query = {}, form = {}, body, file } = example;
  const [method = '', pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_whole, name: string) => inAddress(parameters[name]));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((each) => `${name}=${inAddress(each)}`),
  );
  const request = caller.request(method.toLowerCase() as Method, `${path}?${pairs.join('&')}`);
  if (body) return request.type('json').send(JSON.stringify(body));
  if (!file) return request;

  const fields = Object.entries(form).map(([name, value]) => [name, asText(value)] as const);
  return request.field(Object.fromEntries(fields)).attach('file', file, 'photo.jpg');
}
