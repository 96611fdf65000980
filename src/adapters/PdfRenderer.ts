import type {ComponentType} from 'react';

export const MIN_PDF_ZOOM = 1;
export const MAX_PDF_ZOOM = 4;

export interface PdfRendererProps {
  fileUri: string;
  /** Page numbers start at 1. */
  initialPageNumber: number;
  /** 1 fits a page to the width of the view. */
  zoom: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
}

export type PdfRenderer = ComponentType<PdfRendererProps>;
