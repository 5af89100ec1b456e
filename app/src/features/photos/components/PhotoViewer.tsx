import {
  mayDeletePhoto,
  mayWorkOn,
  User,
  type Job,
  type Photo,
} from '@pilotlight/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { usePerson } from '../../../services/session';
import { useRow } from '../../../services/sync';
import { IconButton, Row, Sheet } from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';
import { usePhotoActions } from '../hooks/usePhotoActions';
import { Picture } from './Picture';

interface Props {
  job: Job;
  photos: readonly Photo[];
  photo: Photo;
  /** With no id, it closes. */
  onShow: (photoId?: string) => void;
}

export function PhotoViewer({ job, photos, photo, onShow }: Props) {
  const person = usePerson();
  const author = useRow(User, photo.authorId);
  const formatInstant = useFormatInstant();
  const taken = formatInstant(photo.at);
  const pane = { height: useWindowDimensions().height * 0.55 };
  const [isZoomed, setZoomed] = useState(false);
  const { remove } = usePhotoActions();
  const index = photos.indexOf(photo);
  const [previous, next] = [photos[index - 1], photos[index + 1]];

  return (
    <Sheet
      title={`Photo ${index + 1} of ${photos.length}`}
      subtitle={author ? `${author.name} · ${taken}` : taken}
      onClose={() => onShow()}
      footer={
        <Row justify="space-between">
          <IconButton
            filled
            icon="chevron-back"
            label="Previous photo"
            disabled={!previous}
            onPress={() => onShow(previous?.id)}
          />
          <IconButton
            icon={isZoomed ? 'contract-outline' : 'expand-outline'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!isZoomed)}
          />
          {mayWorkOn(person, job) && mayDeletePhoto(person, photo) && (
            <IconButton
              icon="trash-outline"
              tone="danger"
              label="Delete"
              onPress={() => remove(photo)}
            />
          )}
          <IconButton
            filled
            icon="chevron-forward"
            label="Next photo"
            disabled={!next}
            onPress={() => onShow(next?.id)}
          />
        </Row>
      }
    >
      {isZoomed ? (
        <ScrollView nestedScrollEnabled style={pane}>
          <ScrollView horizontal>
            <Picture
              key={photo.id}
              photo={photo}
              fit="contain"
              style={styles.zoomed}
            />
          </ScrollView>
        </ScrollView>
      ) : (
        <Picture key={photo.id} photo={photo} fit="contain" style={pane} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  zoomed: { width: 1100, height: 1100 },
});
