import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PdfDocument {
  fileName: string;
  html: string;
}

export interface FileSharing {
  /** Renders the document and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}

export const expoFileSharing: FileSharing = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
