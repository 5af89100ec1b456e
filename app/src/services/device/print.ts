import { printAsync } from 'expo-print';
import { showSystemDialog } from './systemDialog';

/** Opens the system's print dialog, which can also save or share a PDF. */
export async function printHtml(html: string): Promise<void> {
  await showSystemDialog(() => printAsync({ html })).catch(
    (error: { code?: string }) => {
      // This is how iOS reports that the dialog was closed without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    },
  );
}
