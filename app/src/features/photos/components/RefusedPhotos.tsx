import { jobTitle } from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import { Button, Notice, Row } from '../../../shared/components';
import { usePhotoActions } from '../hooks/usePhotoActions';
import { useWaitingPhotos } from '../hooks/usePhotoQueue';
import type { WaitingPhoto } from '../photoQueue';

/** The uploads that the server refused, of one job or of all. */
export function RefusedPhotos({ jobId }: { jobId?: string }) {
  return useWaitingPhotos()
    .filter(photo => photo.problem && (!jobId || photo.jobId === jobId))
    .map(photo => <RefusedPhoto key={photo.id} photo={photo} />);
}

function RefusedPhoto({ photo }: { photo: WaitingPhoto }) {
  const job = useRows(rows => jobTitle(rows, photo.jobId), [photo.jobId]);
  const { retry, remove } = usePhotoActions();
  return (
    <Notice
      tone="danger"
      title={`A photo for ${job} was not sent`}
      message={photo.problem}
    >
      <Row wrap>
        <Button
          compact
          variant="quiet"
          label="Send again"
          onPress={() => retry(photo)}
        />
        <Button
          compact
          variant="quietDanger"
          label="Discard"
          onPress={() => remove(photo)}
        />
      </Row>
    </Notice>
  );
}
