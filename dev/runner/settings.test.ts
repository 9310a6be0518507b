import { once } from 'node:events';
import { createServer } from 'node:net';
import { freePort } from '../testing/freePort';
import { readSettings } from './settings';

async function onFreePorts(variables: Record<string, string> = {}) {
  return readSettings({
    PORT: String(await freePort()),
    RCT_METRO_PORT: String(await freePort()),
    PREVIEW_PORT: String(await freePort()),
    ...variables,
  });
}

describe('the settings of npm run dev', () => {
  it("stay on loopback, whatever a host's own variables say", async () => {
    const { server } = await onFreePorts({ BIND_ADDRESS: '0.0.0.0' });

    expect(server.bindAddress).toBe('127.0.0.1');
    expect(server.publicUrl).toBe(`http://localhost:${server.port}`);
  });

  it('open the server to the network when LAN_ADDRESS is set', async () => {
    const { server } = await onFreePorts({ LAN_ADDRESS: '192.168.1.20' });

    expect(server.bindAddress).toBe('0.0.0.0');
    expect(server.publicUrl).toBe(`http://192.168.1.20:${server.port}`);
  });

  it.each(['LAN_ADDRESS', 'PREVIEW_PORT'])('name %s when it is wrong', async (name) => {
    await expect(onFreePorts({ [name]: 'yes' })).rejects.toThrow(`${name} must be`);
  });

  it('name a taken port and the variable that moves it', async () => {
    const port = await freePort();
    const other = createServer().listen(port, '127.0.0.1');
    await once(other, 'listening');

    const reading = onFreePorts({ PREVIEW_PORT: String(port) }).finally(() => other.close());

    await expect(reading).rejects.toThrow(
      `Port ${port} is taken: stop the program that has it, or set PREVIEW_PORT to another.`,
    );
  });
});
