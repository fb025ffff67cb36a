import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import type { PdfViewProps } from '../../../src/components/platform/PlatformViews';
import { renderPdfPages } from './renderPdfPages';

const MAX_ZOOM = 3;

const styles: Record<PdfViewProps['variant'], CSSProperties> = {
  thumbnail: { flex: 'none', width: '100%', aspectRatio: '210 / 297', pointerEvents: 'none' },
  document: { flex: '1 1 0', width: '100%', minHeight: 0, overflow: 'auto' },
};

/** A double click steps through the zoom levels, in place of a pinch. */
export function BrowserPdfView({ uri, variant, accessibilityLabel, onError }: PdfViewProps) {
  const pagesRef = useRef<HTMLDivElement>(null);
  const [renderedUri, setRenderedUri] = useState<string | null>(null);
  const [zoom, setZoom] = useState(1);
  const reportError = useEffectEvent(onError);
  const isDocument = variant === 'document';

  useEffect(() => {
    let isActive = true;
    async function showPages() {
      const container = pagesRef.current;
      if (!container) return;
      // A screen beneath the current one has no width.
      const widthPixels = (container.clientWidth || window.innerWidth) * window.devicePixelRatio;
      const canvases: HTMLCanvasElement[] = [];
      for await (const canvas of renderPdfPages(uri, isDocument ? Infinity : 1, widthPixels)) {
        if (!isActive) return;
        canvases.push(canvas);
      }
      if (isActive) container.replaceChildren(...canvases);
    }
    showPages()
      .catch(() => isActive && reportError())
      .finally(() => isActive && setRenderedUri(uri));
    return () => {
      isActive = false;
    };
  }, [uri, isDocument, zoom]);

  return (
    <div
      role="img"
      aria-label={accessibilityLabel}
      aria-busy={renderedUri !== uri}
      data-testid="pdf-view"
      style={styles[variant]}
      onDoubleClick={() => setZoom((zoom % MAX_ZOOM) + 1)}
    >
      <div ref={pagesRef} style={{ display: 'grid', gap: 12, width: `${zoom * 100}%` }} />
    </div>
  );
}
