import {
  type CSSProperties,
  type UIEvent,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {PdfRendererProps} from '../../src/adapters/PdfRenderer';
import {PreviewPdfPage} from './PreviewPdfPage';
import {usePdfPages} from './usePdfPages';

const RENDERED_NEIGHBOR_COUNT = 2;
const SCROLLER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  overflowAnchor: 'none',
};
// Lets the last page scroll to the top, where it becomes the current page.
const END_SPACER_STYLE: CSSProperties = {height: '25%'};

export function PreviewPdfRenderer({
  fileUri,
  initialPageNumber,
  zoom,
  onLoad,
  onPageChange,
  onError,
}: PdfRendererProps) {
  const pages = usePdfPages(fileUri, onError);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const pageNumberRef = useRef(initialPageNumber);

  useLayoutEffect(() => {
    const pageElement =
      scrollerRef.current?.children[pageNumberRef.current - 1];
    if (pageElement instanceof HTMLElement) {
      scrollerRef.current?.scrollTo({top: pageElement.offsetTop});
    }
  }, [pages, zoom]);

  useEffect(() => {
    if (pages.length > 0) {
      onLoad(pages.length);
    }
  }, [pages, onLoad]);

  useEffect(() => {
    pageNumberRef.current = pageNumber;
    onPageChange(pageNumber);
  }, [pageNumber, onPageChange]);

  function handleScroll({currentTarget}: UIEvent<HTMLDivElement>) {
    const {top, height} = currentTarget.getBoundingClientRect();
    const pageIndex = [...currentTarget.children].findIndex(
      element => element.getBoundingClientRect().bottom > top + height / 3,
    );
    setPageNumber(pageIndex + 1);
  }

  return (
    <div
      ref={scrollerRef}
      tabIndex={0}
      onScroll={handleScroll}
      style={SCROLLER_STYLE}>
      {pages.map(page => (
        <PreviewPdfPage
          key={page.pageNumber}
          page={page}
          zoom={zoom}
          isNearViewport={
            Math.abs(page.pageNumber - pageNumber) <= RENDERED_NEIGHBOR_COUNT
          }
          onError={onError}
        />
      ))}
      <div style={END_SPACER_STYLE} />
    </div>
  );
}
