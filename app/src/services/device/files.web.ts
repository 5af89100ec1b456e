import { openFileDialog } from './fileDialog.web';
import {
  downloadFailure,
  type Download,
  type FileKind,
  type PickedFile,
} from './files.shared';

const extensions = { csv: '.csv,.tsv,.txt', xlsx: '.xlsx' };

let lastDownload = '';

export async function pickFile(kinds: FileKind[]): Promise<PickedFile | null> {
  const [file] = await openFileDialog({
    accept: kinds.map(kind => extensions[kind]).join(),
  });
  if (!file) return null;
  return { name: file.name, size: file.size, read: () => file.arrayBuffer() };
}

export async function saveDownload({ url, headers, name }: Download) {
  const interrupted = () => Promise.reject(downloadFailure());
  const response = await fetch(url, { headers }).catch(interrupted);
  if (!response.ok) throw downloadFailure(response.status);
  const blob = await response.blob().catch(interrupted);

  forgetDownloads();
  lastDownload = URL.createObjectURL(blob);
  const link = document.createElement('a');
  link.href = lastDownload;
  link.download = name;
  link.click();
}

export function forgetDownloads() {
  URL.revokeObjectURL(lastDownload);
}
