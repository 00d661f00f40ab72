/** One headed part of a page of reading. */
export interface Passage {
  heading: string;
  paragraphs: string[];
  smallPrint?: string;
}
