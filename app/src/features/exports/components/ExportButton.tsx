import { exportsApi } from '../../../services/api/exports.api';
import { flushOutbox, useOnline, useToday } from '../../../services/sync';
import { Button, type ButtonProps } from '../../../shared/components';

export function ExportButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const today = useToday();
  const online = useOnline();

  async function download() {
    await flushOutbox();
    await exportsApi.download(today);
  }

  return (
    <Button
      variant={variant}
      icon="download-outline"
      label="Download the export"
      disabled={!online}
      onPress={download}
    />
  );
}
