import { Directory, File, Paths } from 'expo-file-system';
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
  /** Not part of `sharePdf`, because the receiving app may read a file after the sheet has closed. */
  deleteSharedFiles(): void;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const expoFileSharing: FileSharing = {
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins });
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const namedFile = new File(directory, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
