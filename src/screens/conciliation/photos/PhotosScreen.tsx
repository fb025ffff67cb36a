import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { usePhotoImport } from '../../../hooks/conciliation/usePhotoImport';
import type { PhotoGroup } from '../../../utils/case/conciliationSchema';
import { getRequiredPhotoGroups } from '../../../utils/conciliation/filing';
import { getGroupPhotos } from '../../../utils/conciliation/photos';
import { PhotoGroupCard } from './PhotoGroupCard';
import { withFiling, type FilingScreenProps } from '../withFiling';

const optionalGroups: PhotoGroup[] = ['answer', 'rentNotice'];

function PhotoGroups({ navigation, rentCase, filing }: FilingScreenProps<'ConciliationPhotos'>) {
  const { t } = useTranslation();
  const caseId = rentCase.id;
  const photoImport = usePhotoImport(caseId);
  return (
    <Screen
      header={<Header title={t('conciliation.header')} onBack={navigation.goBack} />}
      title={t('conciliation.photos.title')}
      introduction={t('conciliation.photos.introduction')}
      footer={
        <Button
          label={t('common.done')}
          isLoading={photoImport.progress !== null}
          onPress={navigation.goBack}
        />
      }
      footnote={t('conciliation.photos.privacy')}
    >
      {[...getRequiredPhotoGroups(rentCase), ...optionalGroups].map((group) => (
        <PhotoGroupCard
          key={group}
          caseId={caseId}
          group={group}
          photos={getGroupPhotos(filing.photos, group)}
          isRequired={!optionalGroups.includes(group)}
          photoImport={photoImport}
          onOpenPhoto={(photoId) => navigation.navigate('ConciliationPhoto', { caseId, photoId })}
        />
      ))}
    </Screen>
  );
}

export const PhotosScreen = withFiling(PhotoGroups);
