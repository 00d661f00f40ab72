import sharp, { type Sharp } from 'sharp';

const UNITS = 72;
const CANVAS = `viewBox="0 0 ${UNITS} ${UNITS}"`;

/** A figure's edges are found on a rough copy with this many pixels to a unit. */
const PROBE_SCALE = 3;

function draw(svg: string, size: number, viewBox: number[]): Sharp {
  if (!svg.includes(CANVAS)) throw new Error(`A picture needs ${CANVAS}: ${svg.slice(0, 120)}`);
  const frame = `viewBox="${viewBox.join(' ')}" width="${size}" height="${size}"`;
  return sharp(Buffer.from(svg.replace(CANVAS, frame)));
}

/** The centre and longer side of the ink. sharp's own trim would double the build's time. */
async function measure(svg: string): Promise<{ x: number; y: number; span: number }> {
  const side = UNITS * PROBE_SCALE;
  const pixels = await draw(svg, side, [0, 0, UNITS, UNITS]).raw().toBuffer();

  let [left, top, right, bottom] = [side, side, 0, 0];
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const alpha = pixels[(y * side + x) * 4 + 3];
      if (!alpha) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = y + 1;
    }
  }
  return {
    x: (left + right) / 2 / PROBE_SCALE,
    y: (top + bottom) / 2 / PROBE_SCALE,
    span: Math.max(right - left, bottom - top) / PROBE_SCALE,
  };
}

/** A drawing centred on a clear square, of which its figure spans the share `fill`. */
export async function figure(svg: string, size: number, fill: number): Promise<Sharp> {
  const { x, y, span } = await measure(svg);
  const side = span / fill;
  return draw(svg, size, [x - side / 2, y - side / 2, side, side]);
}
