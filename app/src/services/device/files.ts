import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  downloadFailure,
  type Download,
  type FileKind,
  type PickedFile,
} from './files.shared';
import { showSystemDialog } from './systemDialog';

const systemTypes = {
  // Mail and cloud apps also label a CSV as plain text or as Excel's.
  csv: [types.csv, types.plainText, types.xls].flat(),
  xlsx: [types.xlsx],
};

const downloads = new Directory(Paths.cache, 'downloads');

/** Gives null if the person cancels. */
export async function pickFile(kinds: FileKind[]): Promise<PickedFile | null> {
  try {
    const [picked] = await pick({
      type: kinds.flatMap<string>(kind => systemTypes[kind]),
    });
    const name = picked.name ?? 'Untitled';
    // The original may live in a cloud drive, or be lent only for a moment.
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`Could not open ${name}.`);
    const file = new File(copy.localUri);
    return { name, size: file.size, read: () => file.arrayBuffer() };
  } catch (error) {
    const code = isErrorWithCode(error) && error.code;
    if (code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Streams the file to disk, then offers it in the share sheet. */
export async function saveDownload({ url, headers, name }: Download) {
  // The app that receives a file may read it after the sheet has closed, so
  // each download is cleared away by the next.
  forgetDownloads();
  downloads.create();
  const file = new File(downloads, name);
  await File.downloadFileAsync(url, file, { headers }).catch(error => {
    // The status is given only in the message.
    const status = /status:? (\d{3})/.exec(String(error))?.[1];
    throw downloadFailure(status ? Number(status) : undefined);
  });
  await showSystemDialog(() => shareAsync(file.uri, { dialogTitle: name }));
}

export function forgetDownloads() {
  if (downloads.exists) downloads.delete();
}
