import sharp, { type Sharp } from 'sharp';

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };

/** Emoji leave up to a third of their canvas empty, so they are drawn this much too large. */
const OVERSIZE = 1.5;

/** A 72-unit drawing, cut to its figure and centred so that it spans `fill` of a clear square. */
export async function figure(svg: string, size: number, fill: number): Promise<Sharp> {
  const margin = Math.round((size * (1 - fill)) / 2);
  const inner = size - 2 * margin;

  // Trimming reads its input twice, and pixels are quicker to read again than an SVG.
  const { data, info } = await sharp(Buffer.from(svg), { density: inner * OVERSIZE })
    .raw()
    .toBuffer({ resolveWithObject: true });

  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
    .trim({ background: CLEAR, lineArt: true })
    .resize(inner, inner, { fit: 'contain', background: CLEAR, kernel: 'mitchell' })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: CLEAR });
}
