import type { Photo } from '@pilotlight/domain';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Badge, Icon, Text } from '../../../shared/components';
import { colors, radius, space } from '../../../theme';
import { usePhotoUri } from '../hooks/usePhotoUri';

interface Props {
  photo: Photo;
  fit: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** Give it the photo's id as its key. */
export function Picture({ photo, fit, style }: Props) {
  const { uri, isWaiting, absence } = usePhotoUri(photo);
  return (
    <View style={[styles.frame, style]}>
      {!!uri && (
        <Image
          accessibilityLabel="Job photo"
          source={{ uri }}
          resizeMode={fit}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && !absence && (
        <ActivityIndicator
          color={colors.outline}
          aria-label="Loading the photo"
        />
      )}
      {!uri && !!absence && (
        <>
          <Icon name="image-outline" size={24} />
          <Text variant="tiny" tone="muted" align="center">
            {absence}
          </Text>
        </>
      )}
      {isWaiting && (
        <View style={styles.mark}>
          <Badge label="Waiting" tone="warning" icon="cloud-upload-outline" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.neutral.tint,
  },
  mark: { position: 'absolute', bottom: space.xs, maxWidth: '100%' },
});
