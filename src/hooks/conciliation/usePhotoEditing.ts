import { removePhoto } from '../../services/photos/casePhotos';
import { changePhotos } from '../../utils/conciliation/changeConciliation';
import { movePhoto, rotatePhoto } from '../../utils/conciliation/photos';
import { useReportedWrite } from '../app/useReportedWrite';
import { useServices } from '../app/useServices';
import { useUpdateCase } from '../app/useUpdateCase';

export function usePhotoEditing(caseId: string, photoId: string) {
  const services = useServices();
  const updateCase = useUpdateCase(caseId);
  const reportWrite = useReportedWrite();
  return {
    rotatePhoto: () =>
      updateCase((rentCase) => changePhotos(rentCase, (photos) => rotatePhoto(photos, photoId))),
    movePhoto: (offset: -1 | 1) =>
      updateCase((rentCase) =>
        changePhotos(rentCase, (photos) => movePhoto(photos, photoId, offset)),
      ),
    removePhoto: () => reportWrite(removePhoto(services, caseId, photoId)),
  };
}
