/* eslint-env node */
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');
const readGeography = require('./readGeography');

const output = join(__dirname, 'dist');

const pageWith = (style, script) =>
  `<!doctype html><html lang="en"><meta charset="utf-8"><title>Map</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${style}</style><div id="map"></div>${script}</html>`;

/**
 * Makes the map from installed packages. Each bundler's configuration calls this as it loads.
 * Browsers get two files, since their content policy forbids an inline script. Phones get one string.
 */
module.exports = function buildMap() {
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'page.web.ts')],
    outdir: output,
    write: false,
    bundle: true,
    minify: true,
    target: 'es2020',
    // Leaflet's own marker and layer pictures go unused.
    loader: { '.png': 'empty' },
    banner: {
      js: `const geography = JSON.parse(${JSON.stringify(JSON.stringify(readGeography()))});`,
    },
  });
  const [script, style] = ['.js', '.css'].map(
    ending => outputFiles.find(file => file.path.endsWith(ending)).text,
  );

  const webFolder = join(output, 'web');
  mkdirSync(webFolder, { recursive: true });
  writeFileSync(join(webFolder, 'map.js'), script);
  writeFileSync(
    join(webFolder, 'map.html'),
    pageWith(style, '<script src="map.js"></script>'),
  );
  writeFileSync(
    join(output, 'page.json'),
    JSON.stringify({ html: pageWith(style, `<script>${script}</script>`) }),
  );
  return webFolder;
};
