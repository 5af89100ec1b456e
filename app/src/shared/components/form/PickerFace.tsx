import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Row } from '../layout/Stack';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { inputHeight } from './TextInput';

interface Props {
  text: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  invalid: boolean;
}

/** Makes a value that is picked look like one that is typed. */
export function PickerFace({ text, placeholder, icon, invalid }: Props) {
  return (
    <Row style={[styles.face, invalid && styles.invalid]}>
      <Text
        grow
        tone={text ? 'default' : 'muted'}
        numberOfLines={1}
        style={styles.text}
      >
        {text || placeholder}
      </Text>
      {icon && <Icon name={icon} size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: inputHeight,
    paddingHorizontal: space.md - 1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger.solid },
  text: { fontSize: 16 },
});
