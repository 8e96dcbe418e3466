import { readFile, writeFile } from 'node:fs/promises';

import { createCanvas, loadImage } from '@napi-rs/canvas';

const SIZE_PX = 1024;

/** An adaptive icon is 108 dp wide, of which a launcher shows the central 72 dp. */
const VISIBLE_AREA_ZOOM = 108 / 72;

interface BrandImage {
  fileName: string;
  /** File names in assets/brand, bottom layer first. */
  layers: string[];
  zoom: number;
  isMonochrome?: boolean;
}

const BRAND_IMAGES: BrandImage[] = [
  { fileName: 'icon.png', layers: ['background.svg', 'mark.svg'], zoom: VISIBLE_AREA_ZOOM },
  { fileName: 'adaptive-icon-background.png', layers: ['background.svg'], zoom: 1 },
  { fileName: 'adaptive-icon-foreground.png', layers: ['mark.svg'], zoom: 1 },
  { fileName: 'adaptive-icon-monochrome.png', layers: ['mark.svg'], zoom: 1, isMonochrome: true },
  { fileName: 'splash-icon.png', layers: ['mark.svg'], zoom: VISIBLE_AREA_ZOOM },
];

async function renderImage({ layers, zoom, isMonochrome }: BrandImage): Promise<Buffer> {
  const canvas = createCanvas(SIZE_PX, SIZE_PX);
  const context = canvas.getContext('2d');
  const layerSizePx = SIZE_PX * zoom;
  const offsetPx = (SIZE_PX - layerSizePx) / 2;
  for (const layer of layers) {
    const source = await readFile(`assets/brand/${layer}`, 'utf8');
    // The SVG is rasterized at its own size on load, so give it the final one.
    const sizedSource = source.replace(
      '<svg',
      `<svg width="${layerSizePx}" height="${layerSizePx}"`,
    );
    context.drawImage(await loadImage(Buffer.from(sizedSource)), offsetPx, offsetPx);
  }
  if (isMonochrome) {
    context.globalCompositeOperation = 'source-in';
    context.fillStyle = '#ffffff';
    context.fillRect(0, 0, SIZE_PX, SIZE_PX);
  }
  return canvas.encode('png');
}

async function generateBrandImages(): Promise<void> {
  for (const image of BRAND_IMAGES) {
    await writeFile(`assets/images/${image.fileName}`, await renderImage(image));
  }
}

void generateBrandImages();
