import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { phoneSharing } from './phoneSharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const uri = 'file:///cache/Brief.pdf';

function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

test('shareFile passes the MIME type, by which Android selects the apps', async () => {
  await phoneSharing.shareFile({ uri, fileName: 'Brief.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('printPdf resolves when the dialog is dismissed', async () => {
  printAsync.mockRejectedValue(
    createCodedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete'),
  );

  await expect(phoneSharing.printPdf(uri)).resolves.toBeUndefined();
});

test('printPdf rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED', 'Printing job failed'));

  await expect(phoneSharing.printPdf(uri)).rejects.toThrow('Printing job failed');
});
