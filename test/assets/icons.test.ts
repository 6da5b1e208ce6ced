import { createCanvas, loadImage } from '@napi-rs/canvas';

async function countPixelsOutsideCircle(path, diameterFraction) {
  const image = await loadImage(path);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  context.globalCompositeOperation = 'destination-out';
  context.arc(width / 2, height / 2, (width * diameterFraction) / 2, 0, 2 * Math.PI);
  context.fill();
  const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
  return pixels.filter((pixel) => pixel !== 0).length;
}

test.each(['adaptive-icon', 'monochrome-icon'])(
  '%s stays inside the 66 dp safe zone',
  async (name) => {
    expect(await countPixelsOutsideCircle(`assets/icons/${name}.png`, 66 / 108)).toBe(0);
  },
);
