import type { PdfViewProps } from '@twofold/mobile/src/services/ports/pdfView';
import { type ReactElement, type UIEvent, useEffect, useEffectEvent, useState } from 'react';

export function BrowserPdfView({ uri, password, onPageChange, onError }: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<ImageData[]>([]);

  const handleLoad = useEffectEvent((images: ImageData[]) => {
    setPages(images);
    onPageChange(1, images.length);
  });
  const handleError = useEffectEvent((error: unknown) =>
    onError(String(error).includes('Password required') ? 'password' : 'unreadable'),
  );

  useEffect(() => {
    import('./renderPdf')
      .then(({ renderPdfPages }) => renderPdfPages(uri, password))
      .then((images) => handleLoad(images))
      .catch((error: unknown) => handleError(error));
  }, [uri, password]);

  function handleScroll({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent): void {
    const scrolledFraction = scrollTop / Math.max(scrollHeight - clientHeight, 1);
    onPageChange(1 + Math.round(scrolledFraction * (pages.length - 1)), pages.length);
  }

  return (
    <div tabIndex={0} onScroll={handleScroll} style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}>
      {pages.map((image, index) => (
        <canvas
          key={index}
          role="img"
          aria-label={`PDF page ${index + 1}`}
          width={image.width}
          height={image.height}
          ref={(canvas) => canvas?.getContext('2d')?.putImageData(image, 0, 0)}
          style={{ display: 'block', width: '100%', marginBottom: 10 }}
        />
      ))}
    </div>
  );
}
