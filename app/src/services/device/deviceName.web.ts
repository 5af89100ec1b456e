// In order: Edge also claims to be Chrome, and Android to be Linux.
const browsers = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const systems = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

const recognise = (patterns: Record<string, RegExp>) =>
  Object.entries(patterns).find(([, pattern]) =>
    pattern.test(navigator.userAgent),
  )?.[0];

export function deviceName(): string {
  const browser = recognise(browsers) ?? 'Browser';
  const system = recognise(systems);
  return system ? `${browser} on ${system}` : browser;
}
