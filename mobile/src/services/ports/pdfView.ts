import type { ComponentType } from 'react';

/** `password`: the PDF is encrypted, and `password` is empty or incorrect. */
export type PdfError = 'password' | 'unreadable';

export interface PdfViewProps {
  uri: string;
  /** Read on mount only. */
  password: string;
  /** Called after loading and on scrolling. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (error: PdfError) => void;
}

/** Renders a local PDF as vertically scrolling pages, filling its parent. */
export type PdfView = ComponentType<PdfViewProps>;
