import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';
import type { SummaryStatus } from '../../utils/progress/caseSummary';
import { Badge } from '../ui/Badge';

export const statusAppearances: Record<SummaryStatus, { tone: Tone; icon: LucideIcon }> = {
  draft: { tone: 'neutral', icon: Pencil },
  noClaim: { tone: 'neutral', icon: Minus },
  paymentPending: { tone: 'warning', icon: CreditCard },
  failed: { tone: 'error', icon: CircleAlert },
  cancelled: { tone: 'neutral', icon: X },
  returnedWrongAddress: { tone: 'error', icon: Undo2 },
  queued: { tone: 'accent', icon: Printer },
  handedOver: { tone: 'accent', icon: Send },
  awaitingResponse: { tone: 'accent', icon: Clock },
  returnedNotCollected: { tone: 'warning', icon: Undo2 },
  returnedUnknown: { tone: 'warning', icon: Undo2 },
  noAnswer: { tone: 'warning', icon: Bell },
  partial: { tone: 'warning', icon: Bell },
  refused: { tone: 'warning', icon: Bell },
  filingLate: { tone: 'error', icon: CircleAlert },
  filingMissed: { tone: 'neutral', icon: Clock },
  filingQueued: { tone: 'accent', icon: Printer },
  filed: { tone: 'accent', icon: Scale },
  hearingScheduled: { tone: 'accent', icon: Scale },
  awaitingOutcome: { tone: 'warning', icon: Scale },
  accepted: { tone: 'success', icon: Check },
  agreement: { tone: 'success', icon: Check },
  noAgreement: { tone: 'warning', icon: Scale },
  withdrawn: { tone: 'neutral', icon: X },
  replaced: { tone: 'neutral', icon: Archive },
  closed: { tone: 'neutral', icon: Archive },
};

export function StatusBadge({ status }: { status: SummaryStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`cases.statuses.${status}.badge`)} {...statusAppearances[status]} />;
}
