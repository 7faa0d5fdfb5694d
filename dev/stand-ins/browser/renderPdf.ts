import { PDFiumLibrary } from '@hyzyla/pdfium';
import wasmUrl from '@hyzyla/pdfium/pdfium.wasm';

const PAGE_WIDTH_PX = 800;

let libraryPromise: ReturnType<typeof PDFiumLibrary.init> | undefined;

/** Renders every page with PDFium, the engine that the Android adapter uses. */
export async function renderPdfPages(uri: string, password: string): Promise<ImageData[]> {
  const library = await (libraryPromise ??= PDFiumLibrary.init({ wasmUrl }));
  const response = await fetch(uri);
  const pdf = await library.loadDocument(new Uint8Array(await response.arrayBuffer()), password);
  try {
    const images: ImageData[] = [];
    for (const page of pdf.pages()) {
      const { data, width } = await page.render({ scale: PAGE_WIDTH_PX / page.getOriginalSize().originalWidth });
      images.push(new ImageData(new Uint8ClampedArray(data), width));
    }
    return images;
  } finally {
    pdf.destroy();
  }
}
