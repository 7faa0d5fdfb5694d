import type { DocumentRecord } from '../kinds';

type FileType = Pick<DocumentRecord, 'mime' | 'extension'>;

/** `external` opens in the system viewer. */
export type PreviewType = 'image' | 'pdf' | 'external';

export const PDF_MIME = 'application/pdf';

// The raster formats that expo-image decodes on both platforms, as extensions and as MIME subtypes.
const IMAGE_FORMATS = ['avif', 'gif', 'heic', 'heif', 'jpeg', 'jpg', 'png', 'webp'];

/** Also checks `extension`, because cloud drives often report `mime` as application/octet-stream. */
export function getPreviewType({ mime, extension }: FileType): PreviewType {
  if (mime === PDF_MIME || extension === 'pdf') return 'pdf';
  return IMAGE_FORMATS.some((format) => mime === `image/${format}` || extension === format) ? 'image' : 'external';
}

export function getTypeLabel({ mime, extension }: FileType): string {
  return extension?.toUpperCase() ?? (mime === PDF_MIME ? 'PDF' : 'File');
}

/** Uses binary units, as the 25 MB limit does. */
export function formatFileSize(byteCount: number, locale: string): string {
  const kilobytes = Math.ceil(byteCount / 2 ** 10);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${(byteCount / 2 ** 20).toLocaleString(locale, { maximumFractionDigits: 1 })} MB`;
}
