import { version } from '../../package.json';
import type { ReleaseInfo } from '../../src/services/device/ReleaseInfo';

export const sampleReleaseInfo: ReleaseInfo = {
  version,
  operatorName: 'Muster GmbH',
  operatorAddress: 'Musterstrasse 1, 8000 Zürich',
  operatorEmail: 'support@example.com',
};
