import type { Attachment } from '@porchlight/contract';
import { useTranslation } from 'react-i18next';
import { useSheets, useToast } from '../../../shared/components';
import { useDevice } from '../../../shared/device/Device';
import type { SharedFile } from '../../../shared/device/sharing';
import { describeError } from '../../../shared/services';
import { PermissionNotice } from '../components/PermissionNotice';
import { belongsInPhotos } from '../services/attachments';
import { useMedia } from '../services/Media';

interface Export {
  share: (attachment: Attachment) => Promise<void>;
  save: (attachments: Attachment[]) => Promise<void>;
}

/** Takes attachments out of the app. Each tells the member how it went, and never rejects. */
export function useExport(): Export {
  const { t } = useTranslation();
  const { permissions, sharing } = useDevice();
  const { files } = useMedia();
  const sheets = useSheets();
  const toast = useToast();

  const report = (error: unknown): void => toast.error(describeError(error, t));

  async function download(attachment: Attachment): Promise<SharedFile> {
    return { path: await files.fetch(attachment), mime: attachment.mime };
  }

  async function save(attachments: Attachment[]): Promise<void> {
    if (attachments.some(belongsInPhotos) && !(await permissions.request('addToPhotos'))) {
      return sheets.open(<PermissionNotice permission="addToPhotos" />);
    }
    for (const attachment of attachments) {
      toast.show(t('media.saving'));
      const file = await download(attachment);
      if (belongsInPhotos(attachment)) await sharing.saveToPhotos(file);
      else if (!(await sharing.saveToFiles(file))) return toast.dismiss();
    }
    toast.show(t(attachments.every(belongsInPhotos) ? 'media.savedToPhotos' : 'media.saved'));
  }

  return {
    share: (attachment) => download(attachment).then(sharing.share).catch(report),
    save: (attachments) => save(attachments).catch(report),
  };
}
