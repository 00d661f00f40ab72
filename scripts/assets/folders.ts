import path from 'node:path';

const ASSETS = path.join(__dirname, '..', '..', 'assets');

export const GENERATED = path.join(ASSETS, 'generated');
export const DRAWINGS = path.join(ASSETS, 'drawings');
export const BRAND = path.join(ASSETS, 'brand');
export const OPENMOJI = path.join(require.resolve('openmoji/package.json'), '..', 'color', 'svg');
