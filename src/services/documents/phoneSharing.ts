import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { hasErrorCode } from '../../utils/hasErrorCode';
import type { Sharing } from './Sharing';

/** iOS rejects with this code when the print dialog is dismissed. */
const PRINT_DISMISSED_CODE = 'ERR_PRINT_INCOMPLETE';

export const phoneSharing: Sharing = {
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!hasErrorCode(error, PRINT_DISMISSED_CODE)) throw error;
    }
  },
};
