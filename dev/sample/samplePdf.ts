const MARGIN = 64;
const ROW_HEIGHT = 64;

/** Creates an A4 form titled `title`. Each of `pages` holds lines of "label: value", separated by semicolons. */
export async function createSamplePdf(title: string, pages: readonly string[], password?: string): Promise<Uint8Array> {
  const { grayscale, PDFDocument, StandardFonts } = await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.create();
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);

  for (const text of pages) {
    const page = pdf.addPage();
    const top = page.getHeight() - 1.5 * MARGIN;
    page.drawText(title, { x: MARGIN, y: top, size: 28, font: boldFont });
    text.split('; ').forEach((line, index) => {
      const [label = '', value = ''] = line.split(': ');
      const y = top - (index + 1.25) * ROW_HEIGHT;
      page.drawText(label, { x: MARGIN, y: y + 22, size: 13, color: grayscale(0.4) });
      page.drawText(value, { x: MARGIN, y, size: 19 });
      page.drawRectangle({
        x: MARGIN,
        y: y - 16,
        width: page.getWidth() - 2 * MARGIN,
        height: 1,
        color: grayscale(0.8),
      });
    });
  }
  if (password) pdf.encrypt({ userPassword: password });
  return pdf.save();
}
