export interface ScannedPage {
  jpeg: Uint8Array;
  /** Clockwise, a multiple of 90. */
  rotationDegrees: number;
}

const A4_LONG_SIDE_POINTS = 842;

/** Builds a PDF with one page for each image, in the image's aspect ratio. The JPEG data is not re-encoded. */
export async function createScanPdf(pages: readonly ScannedPage[]): Promise<Uint8Array> {
  // Imported on first use, to keep the library's evaluation out of app start-up.
  const { degrees, PDFDocument } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { jpeg, rotationDegrees } of pages) {
    const image = await pdf.embedJpg(jpeg);
    const size = image.scaleToFit(A4_LONG_SIDE_POINTS, A4_LONG_SIDE_POINTS);
    const page = pdf.addPage([size.width, size.height]);
    page.drawImage(image, size);
    page.setRotation(degrees(rotationDegrees));
  }
  return pdf.save({ useObjectStreams: false });
}
