import { listImageKeys, renderDocumentHtml, type DocumentContent } from '@gablebid/domain';

import { useGetMediaFile } from '@/hooks/useMediaUrl';
import { useServices } from '@/hooks/useServices';

/** The function resolves with the URI of a temporary file that is named `content.fileName`. */
export function usePrintPdf(): (content: DocumentContent) => Promise<string> {
  const { fileStorage, pdfPrinter } = useServices();
  const getMediaFile = useGetMediaFile();

  async function readImageEntry(key: string): Promise<[key: string, dataUri: string]> {
    const base64 = await fileStorage.readBase64(await getMediaFile(key));
    return [key, `data:image/${key.endsWith('.png') ? 'png' : 'jpeg'};base64,${base64}`];
  }

  return async (content) => {
    const imageUris = new Map(await Promise.all(listImageKeys(content).map(readImageEntry)));
    const uri = await pdfPrinter.printToFile(
      renderDocumentHtml(content, imageUris),
      content.pageLayout,
    );
    // The recipient sees the name of the file on disk, and expo-print chooses a random one.
    return fileStorage.writeTemporaryFile(content.fileName, await fileStorage.readBytes(uri));
  };
}
