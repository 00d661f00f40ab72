import { z } from 'zod';

/** An id ends up in record keys and file names, so it can never hold a slash or a dot. */
export const id = z.string().regex(/^[\w-]{1,64}$/);

export const moment = z.iso.datetime({ offset: true });
export const date = z.iso.date();
export const position = z.int().min(0);
export const color = z.string().regex(/^#[0-9a-f]{6}$/i);

/** The forms hold text to its length, counted as a person counts. Here it need only be there. */
export const text = z.string().min(1);

export const libraryPicture = z.string().regex(/^library\/[a-z0-9-]+$/);
export const picture = z.string().regex(/^(library\/[a-z0-9-]+|media\/[\w-]+\.\w+)$/);
export const mediaFile = z.string().regex(/^media\/[\w-]+\.\w+$/);
