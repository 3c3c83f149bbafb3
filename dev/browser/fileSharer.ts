import type { FileSharer } from '@/services/fileSharer';

/** Downloads the file in place of the share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
