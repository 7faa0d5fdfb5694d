import { printAsync } from 'expo-print';
import type { Printer } from '../src/services/ports/printer';

// iOS rejects with this code when the dialog closes without printing.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if (!(error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE)) throw error;
    }
  },
};
