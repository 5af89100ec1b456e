import { PNG } from 'pngjs';

/** A PNG of a colour gradient. */
export function picture(width = 40, height = 30): Buffer {
  const png = new PNG({ width, height });
  for (let pixel = 0; pixel < width * height; pixel++) {
    png.data.set(
      [
        (255 * (pixel % width)) / width,
        (255 * pixel) / (width * height),
        160,
        255,
      ],
      pixel * 4,
    );
  }
  return PNG.sync.write(png);
}
