import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { usePhotoUri } from '../../../hooks/conciliation/usePhotoUri';
import { createStylesHook } from '../../../theme/createStylesHook';
import type { Photo } from '../../../utils/case/conciliationSchema';
import type { PhotoSize } from '../../../utils/conciliation/photos';

const ASPECT_RATIO = 3 / 4;

/** A whole photo with its rotation, in an upright frame that fills its parent's width. */
export function StoredPhoto({
  caseId,
  photo,
  size,
}: {
  caseId: string;
  photo: Photo;
  size: PhotoSize;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, isError } = usePhotoUri(caseId, photo.id, size);
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode="contain"
          style={[
            photo.rotationDegrees % 180 === 0 ? styles.upright : styles.sideways,
            { transform: [{ rotate: `${photo.rotationDegrees}deg` }] },
          ]}
        />
      ) : null}
      {isError && <Icon icon={ImageOff} color="error" />}
      {isError && size === 'page' && (
        <AppText color="error" align="center" style={styles.error}>
          {t('conciliation.photos.unreadable')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.divider,
  },
  upright: { position: 'absolute', width: '100%', height: '100%' },
  // Before it is turned, the image has the frame's height as its width.
  sideways: {
    position: 'absolute',
    width: `${100 / ASPECT_RATIO}%`,
    height: `${100 * ASPECT_RATIO}%`,
  },
  error: { padding: 16 },
}));
