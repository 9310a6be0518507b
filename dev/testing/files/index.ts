export { clip, drawAnimation, drawPhoto, readRecording, type TestFile } from './fixtures';
export { filesOnDisk } from './filesOnDisk';
export { download, requestUpload, share, upload } from './transfers';
export { UnfinishedUpload } from './UnfinishedUpload';
