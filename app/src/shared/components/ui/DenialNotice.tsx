import { openAppSettings } from '../../../services/device/links';
import { Notice } from './Notice';

/** Says what a refused camera or location has turned off. Draws nothing without a reason. */
export function DenialNotice({
  title,
  reason,
}: {
  title: string;
  reason: string | null;
}) {
  if (!reason) return null;
  return (
    <Notice
      tone="warning"
      title={title}
      message={reason}
      action={
        openAppSettings && { label: 'Open Settings', onPress: openAppSettings }
      }
    />
  );
}
