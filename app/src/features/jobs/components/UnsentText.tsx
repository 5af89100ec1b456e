import type { Job } from '@pilotlight/domain';
import { Button, Notice, Row } from '../../../shared/components';
import { textOnMyWay, unsentText } from '../onMyWay';

export function UnsentText({ job }: { job: Job }) {
  const unsent = unsentText.useValue();
  if (unsent?.jobId !== job.id || job.status !== 'EnRoute') return null;
  return (
    <Notice
      tone="danger"
      title="The customer was not texted"
      message={unsent.reason}
    >
      <Row wrap>
        <Button
          compact
          variant="quiet"
          label="Send again"
          onPress={() => textOnMyWay(job)}
        />
        <Button
          compact
          variant="quiet"
          label="Use this phone"
          onPress={() => textOnMyWay(job, false)}
        />
      </Row>
    </Notice>
  );
}
