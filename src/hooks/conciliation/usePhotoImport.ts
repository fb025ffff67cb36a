import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/layout/Toast';
import { addPhoto } from '../../services/photos/casePhotos';
import type { PickedPhoto } from '../../services/photos/PhotoSource';
import type { PhotoGroup } from '../../utils/case/conciliationSchema';
import { useServices } from '../app/useServices';

export interface ImportProgress {
  group: PhotoGroup;
  /** The photo being processed, from 1. */
  number: number;
  total: number;
}

export function usePhotoImport(caseId: string) {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const isBusy = useRef(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  /** The group for which the camera was refused. */
  const [deniedGroup, setDeniedGroup] = useState<PhotoGroup | null>(null);

  /** One at a time, because a decoded 12-megapixel photo takes about 48 MB. */
  async function addPhotos(group: PhotoGroup, photos: PickedPhoto[]) {
    let failureCount = 0;
    for (const [index, photo] of photos.entries()) {
      setProgress({ group, number: index + 1, total: photos.length });
      try {
        await addPhoto(services, caseId, group, photo);
      } catch {
        failureCount += 1;
      }
    }
    setProgress(null);
    if (failureCount > 0) {
      showToast({ tone: 'error', text: t('conciliation.photos.failed', { count: failureCount }) });
    }
  }

  async function importPhotos(group: PhotoGroup, requestPhotos: () => Promise<PickedPhoto[]>) {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await addPhotos(group, await requestPhotos());
    } catch {
      showToast({ tone: 'error', text: t('conciliation.photos.pickerFailed') });
    }
    isBusy.current = false;
  }

  return {
    progress,
    deniedGroup,
    takePhoto: (group: PhotoGroup) =>
      importPhotos(group, async () => {
        const result = await services.photoSource.takePhoto();
        setDeniedGroup(result.kind === 'permissionDenied' ? group : null);
        return result.kind === 'taken' ? [result.photo] : [];
      }),
    pickPhotos: (group: PhotoGroup, maxCount: number) =>
      importPhotos(group, () => services.photoSource.pickPhotos(maxCount)),
    openSystemSettings: () => void services.device.openSystemSettings(),
  };
}
