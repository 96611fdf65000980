import type {PDFPageProxy} from 'pdfjs-dist';
import {type CSSProperties, useEffect, useRef, useState} from 'react';

// The width of the preview on a 2x display, at a zoom of 1.
const CANVAS_WIDTH = 860;

interface PreviewPdfPageProps {
  page: PDFPageProxy;
  zoom: number;
  /** A page far from the viewport has no canvas, which bounds the memory of a long document. */
  isNearViewport: boolean;
  onError: () => void;
}

export function PreviewPdfPage({
  page,
  zoom,
  isNearViewport,
  onError,
}: PreviewPdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isRendered, setIsRendered] = useState(false);
  const {width, height} = page.getViewport({scale: 1});

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) {
      return;
    }
    const viewport = page.getViewport({scale: (zoom * CANVAS_WIDTH) / width});
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const task = page.render({canvas, viewport});
    task.promise.then(
      () => setIsRendered(true),
      error => error.name !== 'RenderingCancelledException' && onError(),
    );
    return () => {
      task.cancel();
      setIsRendered(false);
    };
  }, [page, width, zoom, isNearViewport, onError]);

  const pageStyle: CSSProperties = {
    width: `${zoom * 100}%`,
    aspectRatio: width / height,
    marginBottom: 10,
    background: 'white',
  };
  const canvasStyle: CSSProperties = {
    display: isRendered ? 'block' : 'none',
    width: '100%',
  };
  return (
    <div style={pageStyle}>
      {isNearViewport && (
        <canvas
          ref={canvasRef}
          data-testid={`pdf-page-${page.pageNumber}`}
          style={canvasStyle}
        />
      )}
    </div>
  );
}
