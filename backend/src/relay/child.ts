/** The entry point of the relay's process. `RelayProcess` starts it with a domain and a port. */
import { openCallPort } from './network/callPort';
import { PORT_UNAVAILABLE, type RelayAddress, type RelayCommand } from './relay';
import { Switchboard } from './Switchboard';

async function run(address: RelayAddress): Promise<void> {
  const callPort = await openCallPort(address);
  const switchboard = new Switchboard(callPort, (event) => process.send?.(event));
  // Node keeps the commands that arrived before there was a listener.
  process.on('message', (command: RelayCommand) => void switchboard.obey(command));
}

// A signal ends the process at once, where `process.exit` waits for the native library's threads.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

const [domain = '', port] = process.argv.slice(2);
run({ domain, port: Number(port) }).catch(() => process.exit(PORT_UNAVAILABLE));
