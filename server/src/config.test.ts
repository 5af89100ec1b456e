import { readConfig } from './config';
import { packagePath } from './paths';

test('with no settings it is private to this machine, and keeps its data outside the package', () => {
  const config = readConfig({ PORT: '', PUBLIC_URL: ' ' });
  expect(config).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    publicUrl: null,
    databaseUrl: null,
    trustProxy: false,
    allowPrivateGateways: false,
  });
  expect(config.dataDir.startsWith(packagePath(''))).toBe(false);
});

test.each([
  ['PORT', '0', { port: 0 }],
  [
    'PUBLIC_URL',
    'https://Shop.example.com/',
    { publicUrl: 'https://shop.example.com' },
  ],
  [
    'DATABASE_URL',
    'postgresql:///shop?host=/run/postgresql',
    { databaseUrl: 'postgresql:///shop?host=/run/postgresql' },
  ],
  ['SIGNUP', 'closed', { signupOpen: false }],
  ['TRUST_PROXY', '2', { trustProxy: 2 }],
  [
    'TRUST_PROXY',
    'loopback, 10.0.0.0/8',
    { trustProxy: 'loopback, 10.0.0.0/8' },
  ],
  ['ALLOW_PRIVATE_GATEWAYS', '1', { allowPrivateGateways: true }],
  ['ALLOW_PRIVATE_GATEWAYS', 'false', { allowPrivateGateways: false }],
])('reads %s=%s', (name, value, expected) => {
  expect(readConfig({ [name]: value })).toMatchObject(expected);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'www.example.org'],
  ['PUBLIC_URL', 'https://example.org/shop'],
  ['DATABASE_URL', 'mysql://root:secret@localhost/shop'],
  ['SIGNUP', 'maybe'],
  ['TRUST_PROXY', 'true'],
  ['ALLOW_PRIVATE_GATEWAYS', 'sometimes'],
  ['LOG_LEVEL', 'loud'],
  ['BACKUP_DAYS', '-7'],
])(
  'refuses %s=%s in one line that does not repeat the value',
  (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(
      new RegExp(`^${name} must (?!.*${value}).*\\.$`),
    );
  },
);
