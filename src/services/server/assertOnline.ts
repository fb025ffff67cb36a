import { ApiError } from '../../utils/api/ApiError';
import type { Device } from '../device/Device';

export async function assertOnline(device: Device): Promise<void> {
  if (!(await device.isOnline())) throw new ApiError('offline', 'The device has no connection');
}
