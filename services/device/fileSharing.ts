import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** iOS takes the page margins as an option. On Android, the document sets them in an `@page` rule. */
export const PDF_MARGIN_POINTS = 48;

const margins = {
  top: PDF_MARGIN_POINTS,
  right: PDF_MARGIN_POINTS,
  bottom: PDF_MARGIN_POINTS,
  left: PDF_MARGIN_POINTS,
};

export interface PdfDocument {
  fileName: string;
  html: string;
}

export interface FileSharing {
  /** Renders the document on Letter pages and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}

export const expoFileSharing: FileSharing = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
