import notifee from '@notifee/react-native';

/** Runs the task that was registered with a mocked notifee, as Android does for its service. */
export function runServiceTask(): { hasEnded: () => Promise<boolean> } {
  const [task] = jest.mocked(notifee).registerForegroundService.mock.lastCall ?? [];
  if (!task) throw new Error('No task is registered for the service.');
  const ended = task({}).then(() => true);
  return {
    hasEnded: () =>
      Promise.race([ended, new Promise<boolean>((resolve) => setImmediate(() => resolve(false)))]),
  };
}
