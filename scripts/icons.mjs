// Draws every icon and launch image from the brand's mark and palette.
import { flameMark, palette } from '@pilotlight/domain';
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

const side = Number(flameMark.viewBox.split(' ')[2]);
const brand = palette.brand.solid;

/** The flame at `scale`, on a brand tile if `corner` (a share of the side) is given. */
function svg({ scale, corner }) {
  const offset = ((side * (1 - scale)) / 2).toFixed(2);
  const tile =
    corner === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${side * corner}" fill="${brand}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${flameMark.viewBox}">
  ${tile}
  <g transform="translate(${offset} ${offset}) scale(${scale})">
    <path d="${flameMark.outer}" fill="${palette.onBrand}"/>
    <path d="${flameMark.inner}" fill="${palette.flame}"/>
  </g>
</svg>
`;
}

const render = (image, width) =>
  new Resvg(image, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  }).render();

const png = (image, width) => render(image, width).asPng();

/** The App Store refuses an icon that has an alpha channel. */
function opaquePng(image, width) {
  const data = render(image, width).pixels;
  return PNG.sync.write({ width, height: width, data }, { colorType: 2 });
}

/** Android masks an adaptive icon down to a circle 61% as wide. */
const vectorDrawable = (
  ...paths
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${side}"
    android:viewportHeight="${side}">
    <group android:pivotX="${side / 2}" android:pivotY="${side / 2}" android:scaleX="0.5" android:scaleY="0.5">
${paths.map(([data, color]) => `        <path android:fillColor="${color}" android:fillType="evenOdd" android:pathData="${data}" />`).join('\n')}
    </group>
</vector>
`;

const catalog = contents =>
  `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;

function write(folder, files) {
  for (const [name, contents] of Object.entries(files)) {
    const file = new URL(`../app/${folder}/${name}`, import.meta.url);
    mkdirSync(new URL('.', file), { recursive: true });
    writeFileSync(file, contents);
  }
}

const bare = svg({ scale: 1 });
const square = svg({ scale: 0.72, corner: 0 });
const rounded = svg({ scale: 0.74, corner: 0.22 });

write('public/icons', {
  'favicon.svg': svg({ scale: 0.84, corner: 0.22 }),
  'icon-192.png': png(rounded, 192),
  'icon-512.png': png(rounded, 512),
  'maskable-512.png': png(svg({ scale: 0.62, corner: 0 }), 512),
  'apple-touch-icon.png': opaquePng(square, 180),
});

write('android/app/src/main/res', {
  'drawable/flame.xml': vectorDrawable(
    [flameMark.outer, palette.onBrand],
    [flameMark.inner, palette.flame],
  ),
  'drawable/flame_monochrome.xml': vectorDrawable([
    flameMark.outer + flameMark.inner,
    palette.onBrand,
  ]),
  // Only Android 7, which has no adaptive icons, uses this one.
  'mipmap-xxxhdpi/ic_launcher.png': png(rounded, 192),
  'values/colors.xml': `<resources>
    <color name="brand">${brand}</color>
    <color name="page">${palette.page}</color>
</resources>
`,
});

const [red, green, blue] = brand.match(/\w\w/g).map(hex => `0x${hex}`);
const idiom = 'universal';

write('ios/Pilotlight/Images.xcassets', {
  'AppIcon.appiconset/icon.png': opaquePng(square, 1024),
  'AppIcon.appiconset/Contents.json': catalog({
    images: [
      { filename: 'icon.png', idiom, platform: 'ios', size: '1024x1024' },
    ],
  }),
  'Flame.imageset/flame@2x.png': png(bare, 240),
  'Flame.imageset/flame@3x.png': png(bare, 360),
  'Flame.imageset/Contents.json': catalog({
    images: ['2x', '3x'].map(scale => ({
      filename: `flame@${scale}.png`,
      idiom,
      scale,
    })),
  }),
  'Brand.colorset/Contents.json': catalog({
    colors: [
      {
        idiom,
        color: {
          'color-space': 'srgb',
          components: { red, green, blue, alpha: '1.000' },
        },
      },
    ],
  }),
});
