import { useQuery } from '@tanstack/react-query';
import { fromUint8Array } from 'js-base64';
import { getPhotoFileName, type PhotoSize } from '../../utils/conciliation/photos';
import { useServices } from '../app/useServices';

/** Returns a data URI, so that showing a photo writes no plaintext file. */
export function usePhotoUri(caseId: string, photoId: string, size: PhotoSize) {
  const { caseFiles } = useServices();
  const fileName = getPhotoFileName(photoId, size);
  const { data: uri, isError } = useQuery({
    queryKey: ['photo', caseId, fileName],
    queryFn: async () =>
      `data:image/jpeg;base64,${fromUint8Array(await caseFiles.readFile(caseId, fileName))}`,
    staleTime: Infinity,
  });
  return { uri, isError };
}
