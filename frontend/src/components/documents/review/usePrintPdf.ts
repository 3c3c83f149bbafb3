import {
  listImageKeys,
  PDF_PICTURE_SIDE_PIXELS,
  renderDocumentHtml,
  type DocumentContent,
} from '@gablebid/domain';
import { zip } from 'es-toolkit';

import { useGetMediaFile } from '@/hooks/useMediaUrl';
import { useServices } from '@/hooks/useServices';
import { compressImage } from '@/services/capture/images';

/** The function resolves with the URI of a temporary file that is named `content.fileName`. */
export function usePrintPdf(): (content: DocumentContent) => Promise<string> {
  const { fileStorage, pdfPrinter } = useServices();
  const getMediaFile = useGetMediaFile();

  async function readDataUri(key: string, fileUri: string, isDraft: boolean): Promise<string> {
    if (key.endsWith('.png')) {
      return `data:image/png;base64,${await fileStorage.readBase64(fileUri)}`;
    }
    // A draft refers to full-size photos, and Android's WebView loads no page over 20 MiB in base64.
    const uri = isDraft ? (await compressImage(fileUri, PDF_PICTURE_SIDE_PIXELS)).uri : fileUri;
    return `data:image/jpeg;base64,${await fileStorage.readBase64(uri)}`;
  }

  return async (content) => {
    const keys = listImageKeys(content);
    const imageUris = new Map<string, string>();
    // The downloads are concurrent, but only one decoded photo is in memory at a time.
    for (const [key, fileUri] of zip(keys, await Promise.all(keys.map(getMediaFile)))) {
      imageUris.set(key, await readDataUri(key, fileUri, content.isDraft));
    }
    const uri = await pdfPrinter.printToFile(
      renderDocumentHtml(content, imageUris),
      content.pageLayout,
    );
    // The recipient sees the name of the file on disk, and expo-print chooses a random one.
    return fileStorage.writeTemporaryFile(content.fileName, await fileStorage.readBytes(uri));
  };
}
