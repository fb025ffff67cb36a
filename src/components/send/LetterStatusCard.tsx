import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailX from 'lucide-react-native/icons/mail-x';
import Printer from 'lucide-react-native/icons/printer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../locales/useFormat';
import type { Tone } from '../../theme/colors';
import { useIsTextLarge } from '../../theme/useIsTextLarge';
import type { IsoDate } from '../../utils/dates/isoDate';
import { formatChf } from '../../utils/format/formatNumbers';
import type { OrderedLetter } from '../../utils/orders/letterVersions';
import { getLetterState, getMoneyState, type LetterState } from '../../utils/orders/notableLetters';
import { formatOrderReference } from '../../utils/orders/orderState';
import { calculateExpectedHandoverDate } from '../../utils/progress/letterEvents';
import { AppText } from '../ui/AppText';
import { Card, Divider } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

const appearances: Record<LetterState, { icon: LucideIcon; tone: Tone }> = {
  unconfirmed: { icon: CreditCard, tone: 'warning' },
  queued: { icon: Printer, tone: 'success' },
  cancelling: { icon: Hourglass, tone: 'warning' },
  cancelled: { icon: Ban, tone: 'neutral' },
  failed: { icon: MailX, tone: 'error' },
  timedOut: { icon: MailX, tone: 'error' },
  notCollected: { icon: Undo2, tone: 'warning' },
  wrongAddress: { icon: Undo2, tone: 'error' },
  returnedUnknown: { icon: Undo2, tone: 'warning' },
  returnedFollowUp: { icon: Undo2, tone: 'warning' },
  returnedFiling: { icon: Undo2, tone: 'error' },
};

interface LetterStatusCardProps {
  letter: OrderedLetter;
  today: IsoDate;
  /** Link buttons. */
  actions: ReactNode;
}

/** Says whether the letter went out, what happened to the money, and what to do next. */
export function LetterStatusCard({ letter, today, actions }: LetterStatusCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isTextLarge = useIsTextLarge();
  const state = getLetterState(letter);
  const date = formatDate(calculateExpectedHandoverDate(letter, today), 'dayMonth');
  const amount = formatChf(letter.order.amountCents);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.heading}>
        {!isTextLarge && <IconTile {...appearances[state]} />}
        <View style={styles.texts}>
          <AppText weight="semibold">{t(`send.states.${state}.title`)}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`common.letterKinds.${letter.kind}`)}
          </AppText>
        </View>
      </View>
      <AppText variant="secondary">{t(`send.states.${state}.text`, { date })}</AppText>
      <Divider />
      <View>
        <AppText variant="secondary" weight="medium">
          {t(`send.money.${getMoneyState(letter.order)}`, { amount })}
        </AppText>
        <AppText variant="secondary" color="textSecondary" selectable>
          {t('send.reference', { reference: formatOrderReference(letter.order) })}
        </AppText>
        <View style={styles.actions}>{actions}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  actions: { minHeight: 12, flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
});
