import type { Runtime } from '../../../src/core/Runtime';
import type { Services } from '../../../src/core/services';
import type { Device } from '../../../src/shared/device/Device';

export function servicesOf(runtime: Runtime): Services {
  const { services } = runtime.store.getState();
  if (!services) throw new Error('Nobody is signed in.');
  return services;
}

/** Everything in the phone's storage, as one text to search. */
export async function savedText({ storage }: Device): Promise<string> {
  const keys = await storage.keys();
  return (await Promise.all(keys.map((key) => storage.read(key)))).join('\n');
}
