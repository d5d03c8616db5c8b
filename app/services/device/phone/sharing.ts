import type Clipboard from '@react-native-clipboard/clipboard';
import type BlobUtil from 'react-native-blob-util';
import type Share from 'react-native-share';
import type {Sharing} from '../Device';

const toBase64 = (bytes: Uint8Array) =>
  btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));

// Android's file provider serves the cache folder only.
const folderIn = ({dirs}: typeof BlobUtil.fs) => `${dirs.CacheDir}/shared`;

export const createSharing = (
  share: typeof Share,
  files: typeof BlobUtil.fs,
  clipboard: typeof Clipboard,
): Sharing => ({
  shareFile: async ({name, mimeType, bytes}) => {
    const path = `${folderIn(files)}/${name.replace(/[^\w.-]/g, '_')}`;
    await files.writeFile(path, toBase64(bytes), 'base64');
    await share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  forgetFiles: async () => {
    if (await files.exists(folderIn(files))) {
      await files.unlink(folderIn(files));
    }
  },
  shareText: async message => {
    await share.open({message, failOnCancel: false});
  },
  copyText: async text => clipboard.setString(text),
});
