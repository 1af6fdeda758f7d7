import { Platform } from 'react-native';
import type { FileSharing, PdfDocument } from '@/services/device/fileSharing';

export interface FakeFileSharing extends FileSharing {
  sharedDocuments: PdfDocument[];
}

export function createFakeFileSharing(settings?: Partial<FakeFileSharing>): FakeFileSharing {
  return {
    sharedDocuments: [],
    async sharePdf(document) {
      this.sharedDocuments.push(document);
      // The browser preview has no share sheet, so it opens the document in a tab.
      if (Platform.OS !== 'web') return;
      window.open(URL.createObjectURL(new Blob([document.html], { type: 'text/html' })));
    },
    deleteSharedFiles() {
      this.sharedDocuments = [];
    },
    ...settings,
  };
}
