import { printAsync } from 'expo-print';
import { printer } from '../../adapters/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const rejectWithCode = (code) => jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));

test('resolves when the print dialog is cancelled', async () => {
  rejectWithCode('ERR_PRINT_INCOMPLETE');
  await expect(printer.printHtml('<p></p>')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  rejectWithCode('ERR_PRINTING_JOB_FAILED');
  await expect(printer.printHtml('<p></p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
