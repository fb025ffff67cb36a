import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AppServices } from '../../services/createAppServices';
import { renderLetterPdf } from '../../services/documents/renderLetterPdf';
import type { LetterContent } from '../../utils/letters/LetterContent';
import { useServices } from '../app/useServices';

export const PDF_MIME_TYPE = 'application/pdf';
const PDF_QUERY_KEY = 'pdf';

export interface ViewablePdf {
  /** A plaintext copy for the viewer. Both are undefined while loading. */
  uri: string | undefined;
  bytes: Uint8Array | undefined;
  isError: boolean;
  retryLoading: () => void;
}

function getPdfQuery(services: AppServices, key: unknown[], loadBytes: () => Promise<Uint8Array>) {
  return queryOptions({
    queryKey: [PDF_QUERY_KEY, ...key],
    async queryFn() {
      const bytes = await loadBytes();
      const uri = await services.fileStore.writeTemporaryFile('letter.pdf', bytes, PDF_MIME_TYPE);
      return { bytes, uri };
    },
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** The preview and Pay & Send share this query, so the tenant pays for the bytes on screen. */
export function getDraftPdfQuery(services: AppServices, caseId: string, content: LetterContent) {
  return getPdfQuery(services, [caseId, content], () => renderLetterPdf(services, caseId, content));
}

function usePdfQuery(options: ReturnType<typeof getPdfQuery>): ViewablePdf {
  const { data, isError, refetch } = useQuery(options);
  return { uri: data?.uri, bytes: data?.bytes, isError, retryLoading: () => void refetch() };
}

export function useDraftPdf(caseId: string, content: LetterContent): ViewablePdf {
  return usePdfQuery(getDraftPdfQuery(useServices(), caseId, content));
}

export function useStoredPdf(caseId: string, fileName: string): ViewablePdf {
  const services = useServices();
  const readBytes = () => services.caseFiles.readFile(caseId, fileName);
  return usePdfQuery(getPdfQuery(services, [caseId, fileName], readBytes));
}

/** Deletes each plaintext copy as soon as no screen shows it. The next launch deletes any rest. */
export function usePdfCleanup(): void {
  const { fileStore } = useServices();
  const queryCache = useQueryClient().getQueryCache();
  useEffect(
    () =>
      queryCache.subscribe(({ type, query }) => {
        if (type !== 'removed' || query.queryKey[0] !== PDF_QUERY_KEY) return;
        const { uri } = (query.state.data ?? {}) as Partial<ViewablePdf>;
        if (uri) fileStore.deleteTemporaryFile(uri).catch(() => undefined);
      }),
    [fileStore, queryCache],
  );
}
