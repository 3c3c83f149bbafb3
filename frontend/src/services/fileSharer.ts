import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  uri: string;
  /** Shown as the title of the share sheet. */
  fileName: string;
  contentType: string;
}

export interface FileSharer {
  /** Resolves when the share sheet closes; the system does not report whether anything was sent. */
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceFileSharer: FileSharer = {
  shareFile: ({ uri, fileName, contentType }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: fileName }),
};
