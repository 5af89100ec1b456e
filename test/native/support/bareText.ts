import { screen } from '@testing-library/react-native';

const holdsText = /Text|TextInput/;

const bareIn = (node, parent = ''): string[] =>
  typeof node === 'string'
    ? holdsText.test(parent)
      ? []
      : [node]
    : (node?.children ?? []).flatMap(child => bareIn(child, node.type));

/** Text outside a `Text`. A browser shows it, and a phone cannot. */
export const bareText = () =>
  [screen.toJSON()].flat().flatMap(root => bareIn(root));
