import { z } from 'zod';

// Exporters disagree on almost every field, so one that makes no sense counts as absent.

const optional = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined);

const wording = z.union([z.string(), z.number().transform(String)]);
const text = optional(wording);
const id = optional(wording.transform((value) => value.trim()));
const amount = optional(z.coerce.number());
const flag = z.union([z.boolean(), wording.pipe(z.stringbool())]).catch(false);

/** An object of names and values, as a Map, since the names come from the file. */
const table = <T extends z.ZodType>(value: T) =>
  z
    .record(z.string(), value)
    .catch({})
    .transform((record) => new Map<string, z.output<T>>(Object.entries(record)));

/** A list, which older files write as an object keyed by id. */
const list = <T extends z.ZodType<{ id?: string }>>(item: T) =>
  z.union([
    z.array(item.nullable().catch(null)).transform((items) => items.filter((one) => one !== null)),
    z
      .record(z.string(), item)
      .transform((byId) =>
        Object.entries(byId).map(([key, one]) => ({ ...one, id: one.id ?? key })),
      ),
  ]) as z.ZodType<z.output<T>[]>;

const media = z.object({ id, data: text, path: text, url: text, data_url: text });

const link = z.object({ id, path: text, name: text, url: text, data_url: text });

const button = z.object({
  id,
  label: text,
  vocalization: text,
  image_id: id,
  sound_id: id,
  background_color: text,
  hidden: flag,
  ext_cboard_hidden: flag,
  ext_coughdrop_link_disabled: flag,
  action: text,
  actions: z.array(z.string()).catch([]),
  load_board: optional(link.refine((target) => Object.values(target).some(Boolean))),
  top: amount,
  left: amount,
});

export const obfBoard = z.object({
  id,
  name: text,
  locale: text,
  buttons: list(button),
  images: list(media).catch([]),
  sounds: list(media).catch([]),
  grid: optional(
    z.object({ rows: amount, columns: amount, order: z.array(z.array(id).catch([])).catch([]) }),
  ),
  strings: table(z.unknown()),
});

/** One locale of `strings`. A board may carry dozens, so only the one in use is read. */
export const translations = table(text);

const paths = table(text);

export const obzManifest = z.object({
  root: text,
  paths: optional(z.object({ boards: paths, images: paths, sounds: paths })),
});

export type ObfBoard = z.output<typeof obfBoard>;
export type ObfButton = z.output<typeof button>;
export type ObfLink = z.output<typeof link>;
export type ObfMedia = z.output<typeof media>;
export type ObzManifest = z.output<typeof obzManifest>;
