import { RefilingCard } from '../../components/notifications/RefilingCard';
import { useRefilingNotice } from '../../hooks/notifications/useRefilingNotice';

export function FileAgainCards() {
  const notice = useRefilingNotice();
  return notice && <RefilingCard {...notice} />;
}
