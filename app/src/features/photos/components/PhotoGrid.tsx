import { isPresent, Photo, type Job } from '@pilotlight/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRows } from '../../../services/sync';
import { Row, Text, Touchable } from '../../../shared/components';
import { colors, radius } from '../../../theme';
import { PhotoViewer } from './PhotoViewer';
import { Picture } from './Picture';

/** Each tile downloads its whole photo, so a long row shows only its latest. */
const mostTiles = 9;

export function PhotoGrid({ job }: { job: Job }) {
  const photos = useRows(
    rows => job.photos.map(id => rows.find(Photo, id)).filter(isPresent),
    [job.photos],
  );
  const [openId, setOpenId] = useState<string>();
  const opened = photos.find(({ id }) => id === openId);
  const earlier = photos.length > mostTiles ? photos.length - mostTiles + 1 : 0;
  if (photos.length === 0) return null;

  return (
    <Row wrap>
      {earlier > 0 && (
        <Touchable
          aria-label={`${earlier} earlier photos`}
          style={[styles.tile, styles.earlier]}
          onPress={() => setOpenId(photos[0]?.id)}
        >
          <Text variant="heading" tone="brand">
            +{earlier}
          </Text>
        </Touchable>
      )}
      {photos.slice(earlier).map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`Open photo ${earlier + index + 1}`}
          onPress={() => setOpenId(photo.id)}
        >
          <Picture photo={photo} fit="cover" style={styles.tile} />
        </Touchable>
      ))}
      {opened && (
        <PhotoViewer
          job={job}
          photos={photos}
          photo={opened}
          onShow={setOpenId}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: 92, height: 92 },
  earlier: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.brand.tint,
  },
});
