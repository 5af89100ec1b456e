import { Platform, type TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and typing help for each kind of text. */
export const inputKinds = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
  /** Anything that must stay as typed: a slug, a host, a user name. */
  verbatim,
  /** A model, serial, SKU or claim number. */
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // Only Android's number pad has a minus sign.
  signed: Platform.select<Pick<TextInputProps, 'keyboardType' | 'autoCorrect'>>(
    {
      ios: { keyboardType: 'numbers-and-punctuation' },
      android: { keyboardType: 'numeric' },
      default: verbatim,
    },
  ),
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export type InputKind = keyof typeof inputKinds;
