/** One file of assets/generated. */
export interface Output {
  /** Its path inside that folder, with forward slashes. */
  file: string;
  /** What it is made from. It is made again when this changes. */
  input: string;
  make: () => Promise<Buffer> | Buffer | string;
}
