import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { SendProblem } from '../../utils/orders/sendProblem';
import { StatusView } from '../ui/StatusView';
import { OrderFacts } from './OrderFacts';

const icons: Record<SendProblem, LucideIcon> = {
  offline: WifiOff,
  unreachable: CloudOff,
  rateStale: CalendarClock,
  dailyLimit: Hourglass,
  tooLarge: FileX,
  addressRejected: MapPinX,
  documentRejected: FileX,
  expired: TimerOff,
  deviceFailure: HardDrive,
};

interface SendProblemViewProps {
  problem: SendProblem;
  isPaymentPossible: boolean;
}

export function SendProblemView({ problem, isPaymentPossible }: SendProblemViewProps) {
  const { t } = useTranslation();
  return (
    <StatusView
      icon={icons[problem]}
      tone="warning"
      title={t(`send.problems.${problem}.title`)}
      text={t(`send.problems.${problem}.text`)}
    >
      <OrderFacts isPaymentPossible={isPaymentPossible} />
    </StatusView>
  );
}
