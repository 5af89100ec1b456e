import { countOf } from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { deletionApi } from '../../../services/api/deletion.api';
import { useOnline } from '../../../services/sync';
import { Notice, OfflineNotice } from '../../../shared/components';

/** What every deletion has in common: it needs the server, it is final, and backups outlast it. */
export function Finality() {
  const online = useOnline();
  const days = useQuery({
    queryKey: ['deletionTerms'],
    queryFn: deletionApi.terms,
    enabled: online,
  }).data?.backupDays;
  if (!online)
    return (
      <OfflineNotice message="This is done on the server, so it needs signal." />
    );

  return (
    <Notice
      tone="warning"
      title="This cannot be undone"
      message={
        days
          ? `The server’s backups keep a copy for about ${countOf(days, 'more day')}, and then it is gone from them too.`
          : 'The server’s backups keep a copy until they expire. Whoever runs the server can tell you how long that is.'
      }
    />
  );
}
