import type { FileSharing, PdfDocument } from '@/services/device/fileSharing';

export interface FakeFileSharing extends FileSharing {
  sharedDocuments: PdfDocument[];
}

export function createFakeFileSharing(settings?: Partial<FakeFileSharing>): FakeFileSharing {
  return {
    sharedDocuments: [],
    async sharePdf(document) {
      this.sharedDocuments.push(document);
    },
    ...settings,
  };
}
