import type { Needs } from '../../services';
import { AvatarsService } from '../avatars/avatars.service';
import { MediaService } from '../media/media.service';
import { AttachmentsService } from './attachments.service';
import { Cleaner } from './cleaning/Cleaner';
import { VideoThread } from './cleaning/VideoThread';
import { FileStore } from './store/FileStore';
import { UploadArea } from './store/UploadArea';
import { sweepUnclaimed } from './sweepUnclaimed';

export interface FileServices {
  attachments: AttachmentsService;
  avatars: AvatarsService;
  cleaner: Cleaner;
  fileStore: FileStore;
  media: MediaService;
  uploadArea: UploadArea;
}

/** Everything that takes in, keeps, lists and serves members' files. */
export async function createFileServices(
  core: Needs<
    | 'clock'
    | 'config'
    | 'conversationDirectory'
    | 'database'
    | 'events'
    | 'logger'
    | 'memberDirectory'
    | 'videoWorker'
    | 'writer'
  >,
): Promise<FileServices> {
  const uploadArea = new UploadArea(core);
  await uploadArea.open();
  const videoThread = new VideoThread(core);
  core.events.on('stopping', async () => {
    await uploadArea.finish();
    await videoThread.stop();
  });

  const storage = { cleaner: new Cleaner(videoThread), fileStore: new FileStore(core), uploadArea };
  sweepUnclaimed(core);
  return {
    ...storage,
    attachments: new AttachmentsService({ ...core, ...storage }),
    avatars: new AvatarsService({ ...core, ...storage }),
    media: new MediaService(core),
  };
}
