/* eslint-env node */
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { constants } = require('node:zlib');
const CompressionPlugin = require('compression-webpack-plugin');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const TimezoneDataPlugin = require('moment-timezone-data-webpack-plugin');
const { DefinePlugin, IgnorePlugin } = require('webpack');
const { GenerateSW } = require('workbox-webpack-plugin');
const buildMap = require('./map/build');

const publicPath = '/app/';

const packages = (...names) =>
  names.map(name => path.dirname(require.resolve(`${name}/package.json`)));

const swc = parser => ({
  loader: 'swc-loader',
  options: {
    swcrc: false,
    jsc: {
      parser,
      target: 'es2022',
      transform: { react: { runtime: 'automatic' } },
    },
  },
});

// Babel is slow, so it sees only the files that may hold a worklet.
const worklets = {
  test: file =>
    /\.(js|tsx?)$/.test(file) &&
    /'worklet'|react-native-(reanimated|gesture-handler)/.test(
      readFileSync(file, 'utf8'),
    ),
  include: [path.join(__dirname, 'src'), ...packages('@gorhom/bottom-sheet')],
  loader: 'babel-loader',
  options: {
    configFile: false,
    babelrc: false,
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  },
};

const rules = [
  // These libraries mix `require` with `import`, and leave out file endings.
  {
    test: /\.m?js$/,
    type: 'javascript/auto',
    resolve: { fullySpecified: false },
  },
  worklets,
  {
    test: /\.tsx?$/,
    exclude: /node_modules/,
    // An import from an index then brings only what it names, which keeps screens lazy.
    sideEffects: false,
    oneOf: [
      { test: /x$/, ...swc({ syntax: 'typescript', tsx: true }) },
      swc({ syntax: 'typescript' }),
    ],
  },
  {
    test: /\.js$/,
    include: packages('react-native-flash-message'),
    ...swc({ syntax: 'ecmascript', jsx: true }),
  },
  { test: /\.(png|ttf)$/, type: 'asset/resource' },
];

const compressed = (algorithm, ending, compressionOptions) =>
  new CompressionPlugin({
    test: /^assets\/.*\.(js|ttf)$/,
    filename: `[path][base].${ending}`,
    algorithm,
    compressionOptions,
  });

module.exports = (
  { entry = './index.web.js', output = 'dist' } = {},
  { mode = 'production' } = {},
) => {
  const production = mode === 'production';
  return {
    mode,
    context: __dirname,
    entry,
    target: ['web', 'es2022'],
    // The default for development uses `eval`, which the content policy forbids.
    devtool: false,
    cache: {
      type: 'filesystem',
      name: `${path.basename(output)}-${mode}`,
      buildDependencies: { config: [__filename] },
    },
    stats: 'errors-warnings',
    performance: false,
    output: {
      path: path.resolve(__dirname, output),
      publicPath,
      filename: 'assets/[name].[contenthash:10].js',
      assetModuleFilename: 'assets/[name].[contenthash:10][ext]',
      clean: true,
    },
    resolve: {
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '...'],
      alias: {
        'react-native$': 'react-native-web',
        // Optional packages that the icon libraries look for.
        'expo-font': false,
        '@expo/vector-icons': false,
        'react-native-vector-icons': false,
        '@react-native-vector-icons/get-image': false,
        '@react-native-vector-icons/material-design-icons': false,
      },
    },
    module: { rules },
    optimization: {
      minimizer: [new MinimizerPlugin({ minify: MinimizerPlugin.swcMinify })],
    },
    plugins: [
      new DefinePlugin({
        __DEV__: !production,
        'process.env.JEST_WORKER_ID': undefined,
      }),
      new IgnorePlugin({
        resourceRegExp: /^\.\/locale$/,
        contextRegExp: /moment$/,
      }),
      production && new TimezoneDataPlugin({ startYear: 2000 }),
      new HtmlPlugin({ template: 'public/index.html' }),
      new CopyPlugin({
        patterns: [
          { from: buildMap(), to: 'assets', info: { minimized: true } },
          { from: 'public', globOptions: { ignore: ['**/index.html'] } },
        ],
      }),
      production && compressed('gzip', 'gz'),
      production &&
        compressed('brotliCompress', 'br', {
          params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
        }),
      new GenerateSW({
        swDest: 'service-worker.js',
        mode: 'production',
        sourcemap: false,
        inlineWorkboxRuntime: true,
        clientsClaim: true,
        cleanupOutdatedCaches: true,
        navigateFallback: `${publicPath}index.html`,
        exclude: [/\.(br|gz|txt)$/],
        maximumFileSizeToCacheInBytes: 30_000_000,
      }),
    ],
  };
};
