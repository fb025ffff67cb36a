import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ImportProgressBar } from '../../../components/conciliation/ImportProgressBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Touchable } from '../../../components/ui/Touchable';
import type { usePhotoImport } from '../../../hooks/conciliation/usePhotoImport';
import type { Photo, PhotoGroup } from '../../../utils/case/conciliationSchema';
import { countFreePages, maxPhotoCounts } from '../../../utils/conciliation/photos';
import { StoredPhoto } from './StoredPhoto';

interface PhotoGroupCardProps {
  caseId: string;
  group: PhotoGroup;
  /** The photos of `group`. */
  photos: Photo[];
  isRequired: boolean;
  photoImport: ReturnType<typeof usePhotoImport>;
  onOpenPhoto: (photoId: string) => void;
}

export function PhotoGroupCard({
  caseId,
  group,
  photos,
  isRequired,
  photoImport,
  onOpenPhoto,
}: PhotoGroupCardProps) {
  const { t } = useTranslation();
  const title = t(`conciliation.photos.groups.${group}`);
  const counts = { pageCount: photos.length, maxCount: maxPhotoCounts[group] };
  const emptyKey = isRequired ? 'required' : 'optional';
  const freePageCount = countFreePages(photos, group);
  const { progress } = photoImport;
  return (
    <View testID={`photoGroup-${group}`}>
      <Card>
        <View>
          <AppText role="heading" weight="semibold">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`conciliation.photos.${photos.length > 0 ? 'count' : emptyKey}`, counts)}
          </AppText>
        </View>
        {photos.length > 0 && (
          <View style={styles.grid}>
            {photos.map((photo, index) => (
              <Touchable
                key={photo.id}
                label={t('conciliation.photos.page', { group: title, number: index + 1 })}
                onPress={() => onOpenPhoto(photo.id)}
                style={styles.tile}
              >
                <StoredPhoto caseId={caseId} photo={photo} size="thumbnail" />
                <AppText variant="caption" color="textSecondary" align="center">
                  {index + 1}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
        {photoImport.deniedGroup === group && (
          <Notice
            tone="warning"
            text={t('conciliation.photos.cameraDenied')}
            action={{
              label: t('conciliation.photos.openSettings'),
              onPress: photoImport.openSystemSettings,
            }}
          />
        )}
        {progress?.group === group && (
          <ImportProgressBar number={progress.number} total={progress.total} />
        )}
        {progress?.group !== group && freePageCount > 0 && (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon={Camera}
              label={t('conciliation.photos.camera')}
              isDisabled={progress !== null}
              onPress={() => photoImport.takePhoto(group)}
              style={styles.button}
            />
            <Button
              variant={photoImport.deniedGroup === group ? 'primary' : 'secondary'}
              icon={Images}
              label={t('conciliation.photos.library')}
              isDisabled={progress !== null}
              onPress={() => photoImport.pickPhotos(group, freePageCount)}
              style={styles.button}
            />
          </View>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  tile: { width: '25%', padding: 4, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '45%' },
});
