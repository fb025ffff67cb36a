import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { AppText } from '../../../components/ui/AppText';
import { IconTile } from '../../../components/ui/IconTile';
import { Touchable } from '../../../components/ui/Touchable';
import { usePhotoEditing } from '../../../hooks/conciliation/usePhotoEditing';
import type { Tone } from '../../../theme/colors';
import { getGroupPhotos } from '../../../utils/conciliation/photos';
import { StoredPhoto } from './StoredPhoto';
import { withFiling, type FilingScreenProps } from '../withFiling';

function PhotoEditor({ navigation, route, filing }: FilingScreenProps<'ConciliationPhoto'>) {
  const { t } = useTranslation();
  const { caseId, photoId } = route.params;
  const { rotatePhoto, movePhoto, removePhoto } = usePhotoEditing(caseId, photoId);
  const photo = filing.photos.find(({ id }) => id === photoId);
  if (!photo) return <Screen header={<Header onBack={navigation.goBack} />}>{null}</Screen>;

  const groupPhotos = getGroupPhotos(filing.photos, photo.group);
  const number = groupPhotos.indexOf(photo) + 1;
  const group = t(`conciliation.photos.groups.${photo.group}`);

  function removeAndReturn() {
    navigation.goBack();
    void removePhoto();
  }

  return (
    <Screen
      header={
        <Header
          title={t('conciliation.photos.page', { group, number })}
          onBack={navigation.goBack}
        />
      }
      footer={
        <View style={styles.toolbar}>
          <Tool icon={RotateCw} label={t('conciliation.photos.rotate')} onPress={rotatePhoto} />
          <Tool
            icon={ArrowLeft}
            label={t('conciliation.photos.moveEarlier')}
            isDisabled={number === 1}
            onPress={() => movePhoto(-1)}
          />
          <Tool
            icon={ArrowRight}
            label={t('conciliation.photos.moveLater')}
            isDisabled={number === groupPhotos.length}
            onPress={() => movePhoto(1)}
          />
          <Tool
            icon={Trash2}
            tone="error"
            label={t('conciliation.photos.remove')}
            onPress={removeAndReturn}
          />
        </View>
      }
    >
      <View style={styles.photo}>
        <StoredPhoto caseId={caseId} photo={photo} size="page" />
      </View>
    </Screen>
  );
}

interface ToolProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => void;
}

function Tool({ icon, label, tone, isDisabled = false, onPress }: ToolProps) {
  return (
    <Touchable label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.tool}>
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
      <AppText
        variant="caption"
        weight="medium"
        align="center"
        color={isDisabled ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, justifyContent: 'center' },
  toolbar: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', gap: 4 },
});

export const PhotoScreen = withFiling(PhotoEditor);
