export interface PdfRenderer {
  /** Renders a complete HTML document to A4 pages. */
  renderPdf(html: string): Promise<Uint8Array>;
}
