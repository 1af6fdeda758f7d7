export { ensurePreviewServer as default } from '@/dev/browser/previewServer';
