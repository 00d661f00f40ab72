import type { App } from './app';

/** Real fingers: each has its own id, and stays down until it is lifted. */
export async function handOn({ page, control }: App) {
  const devtools = await page.context().newCDPSession(page);
  const down = new Map<number, { id: number; x: number; y: number }>();
  const send = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    async press(id: number, name: string, shift = 0) {
      const { x, y, width, height } = await control(name).boundingBox();
      down.set(id, { id, x: x + width / 2 + shift, y: y + height / 2 });
      await send('touchStart', [...down.values()]);
    },
    async slide(id: number, dx: number, dy: number) {
      const { x, y } = down.get(id);
      down.set(id, { id, x: x + dx, y: y + dy });
      await send('touchMove', [...down.values()]);
    },
    async lift(id: number) {
      await send('touchEnd', [down.get(id)]);
      down.delete(id);
    },
  };
}
