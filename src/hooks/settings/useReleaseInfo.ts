import type { ReleaseInfo } from '../../services/device/ReleaseInfo';
import { useServices } from '../app/useServices';

export function useReleaseInfo(): ReleaseInfo {
  return useServices().releaseInfo;
}
