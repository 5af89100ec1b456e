import { use, useState, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps as NativeProps,
} from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';
import { afterBlur } from '../../../services/device/keyboard';
import { space, touchTarget } from '../../../theme';
import { useAction, type Action } from '../../hooks/useAction';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { EnterAction } from './EnterAction';
import { inputKinds, type InputKind } from './inputKinds';
import { Labelled, type LabelledProps } from './Labelled';

export const inputHeight = 48;

const manyLines = {
  minHeight: 96,
  paddingTop: space.md,
  paddingBottom: space.md,
};

export interface TextInputProps
  extends
    LabelledProps,
    Pick<
      NativeProps,
      | 'placeholder'
      | 'autoFocus'
      | 'autoComplete'
      | 'maxLength'
      | 'selectTextOnFocus'
    > {
  value: string;
  onChange: (text: string) => void;
  kind?: InputKind;
  /** One sign before the text, such as "$". */
  prefix?: string;
  /** A unit after the text, such as "%" or "days". */
  suffix?: string;
  disabled?: boolean;
  onBlur?: () => void;
  /** What the keyboard's Enter key does. */
  onEnter?: Action;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  hint,
  error,
  optional,
  hideLabel,
  kind = 'text',
  prefix,
  suffix,
  onChange,
  onBlur,
  onEnter: ownAction,
  ...input
}: TextInputProps) {
  const [revealed, setRevealed] = useState(false);
  const formAction = use(EnterAction);
  const onEnter = ownAction ?? (kind === 'multiline' ? undefined : formAction);
  const enter = useAction(onEnter);
  const secret = kind === 'password' || kind === 'newPassword';
  const padding = {
    paddingLeft: prefix ? 26 : space.md,
    paddingRight: secret || suffix ? touchTarget + space.sm : space.md,
  };

  return (
    <Labelled {...{ label, hint, error, optional, hideLabel }}>
      <View style={styles.box}>
        <PaperInput
          mode="outlined"
          // Most fields describe a customer, not the person typing.
          autoComplete="off"
          {...inputKinds[kind]}
          {...input}
          aria-label={label}
          aria-invalid={!!error}
          error={!!error}
          secureTextEntry={secret && !revealed}
          onChangeText={onChange}
          // An error that appeared at once would move the control that is being tapped.
          onBlur={onBlur && (() => afterBlur(onBlur))}
          onSubmitEditing={onEnter && enter.run}
          style={kind !== 'multiline' && styles.oneLine}
          contentStyle={[padding, kind === 'multiline' && manyLines]}
        />
        {!!prefix && (
          <Text tone="muted" style={[styles.affix, styles.prefix]}>
            {prefix}
          </Text>
        )}
        {!!suffix && (
          <Text tone="muted" style={[styles.affix, styles.suffix]}>
            {suffix}
          </Text>
        )}
        {secret && (
          <View style={styles.reveal}>
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={revealed ? 'Hide characters' : 'Show characters'}
              tone="neutral"
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  oneLine: { height: inputHeight },
  affix: { position: 'absolute', fontSize: 16, pointerEvents: 'none' },
  prefix: { left: space.md },
  suffix: { right: space.md },
  reveal: { position: 'absolute', right: space.xxs },
});
