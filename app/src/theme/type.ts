import { webFontFamily } from '@pilotlight/domain';
import { Platform, type TextStyle } from 'react-native';

export const fontFamily = Platform.select({
  web: webFontFamily,
  android: 'sans-serif',
  default: 'System',
});

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, fontWeight, letterSpacing });

export const type = {
  display: face(28, 34, '700', -0.5),
  title: face(20, 26, '700', -0.3),
  heading: face(17, 22, '600', -0.2),
  body: face(15, 21, '400'),
  strong: face(15, 21, '600'),
  label: face(13, 18, '600'),
  caption: face(13, 18, '400'),
  tiny: face(11, 14, '600', 0.1),
} satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof type;
