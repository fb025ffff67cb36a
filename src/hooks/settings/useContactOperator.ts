import { useOpenUrl } from '../app/useOpenUrl';
import { useReleaseInfo } from './useReleaseInfo';

/** Returns a function that starts an e-mail to the operator, with the version as its subject. */
export function useContactOperator(): () => void {
  const { operatorEmail, version } = useReleaseInfo();
  const openUrl = useOpenUrl();
  return () =>
    openUrl(`mailto:${operatorEmail}?subject=${encodeURIComponent(`Senkli ${version}`)}`);
}
