import { Notice, type NoticeProps } from './Notice';

export function OfflineNotice(props: Omit<NoticeProps, 'tone' | 'icon'>) {
  return <Notice tone="neutral" icon="cloud-offline-outline" {...props} />;
}
