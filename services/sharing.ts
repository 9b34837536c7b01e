import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

interface SharedFile {
  filename: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Opens the system share sheet, from which a file can be saved, opened or sent. */
export interface SharingService {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export const nativeSharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ filename, mimeType, bytes }) {
    const file = new File(Paths.cache, filename);
    file.create({ overwrite: true });
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
};
