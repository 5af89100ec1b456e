import { mayWorkOn, type Job } from '@pilotlight/domain';
import { pickPhotos, takePhoto } from '../../../services/device/photos';
import { useDenial } from '../../../services/device/useDenial';
import { usePerson } from '../../../services/session';
import { Button, DenialNotice, Row, Section } from '../../../shared/components';
import { usePhotoActions } from '../hooks/usePhotoActions';
import { PhotoGrid } from './PhotoGrid';
import { RefusedPhotos } from './RefusedPhotos';

export function JobPhotos({ job }: { job: Job }) {
  const mayAdd = mayWorkOn(usePerson(), job);
  const denial = useDenial('camera');
  const { attach } = usePhotoActions();
  if (!mayAdd && job.photos.length === 0) return null;

  const look = {
    compact: true,
    grow: true,
    variant: 'secondary',
    disabled: !!denial,
  } as const;
  return (
    <Section title="Photos">
      <PhotoGrid job={job} />
      <RefusedPhotos jobId={job.id} />
      {mayAdd && (
        <>
          <DenialNotice title="Photos are turned off" reason={denial} />
          <Row wrap>
            <Button
              {...look}
              icon="camera-outline"
              label="Take photo"
              onPress={async () => attach(job.id, await takePhoto())}
            />
            <Button
              {...look}
              icon="images-outline"
              label="Choose"
              accessibilityLabel="Choose photos"
              onPress={async () => attach(job.id, await pickPhotos())}
            />
          </Row>
        </>
      )}
    </Section>
  );
}
