/** The entry point of `VideoThread`. */
import { parentPort } from 'node:worker_threads';
import { cleanVideo } from './recordings';

parentPort?.on('message', (path: string) => {
  // A failure ends the thread, and reaches `VideoThread` as the worker's error.
  void cleanVideo(path).then((video) => parentPort?.postMessage(video));
});
