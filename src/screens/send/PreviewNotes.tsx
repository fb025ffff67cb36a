import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { LinkButton } from '../../components/ui/LinkButton';
import { Notice } from '../../components/ui/Notice';
import type { RootNavigation } from '../../navigation/Stack';
import type { LetterKind } from '../../utils/prices';
import { NotificationHint } from '../notifications/NotificationHint';

interface PreviewNotesProps {
  kind: LetterKind;
  isPaymentPossible: boolean;
}

/** What the tenant should know just before paying. */
export function PreviewNotes({ kind, isPaymentPossible }: PreviewNotesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <>
      {isPaymentPossible && <Notice tone="accent" text={t('send.preview.paymentStarted')} />}
      <NotificationHint />
      <View>
        <AppText variant="secondary" color="textSecondary">
          {t(`send.preview.notes.${kind}`)}
        </AppText>
        <LinkButton
          variant="secondary"
          label={t('send.preview.terms')}
          onPress={() => navigation.navigate('Terms')}
        />
      </View>
    </>
  );
}
