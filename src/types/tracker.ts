export interface CheckIn {
  id: string;
  /** The local date, "YYYY-MM-DD". */
  date: string;
  /** A rating is null where the parent chose none. */
  mood: number | null;
  energy: number | null;
  stress: number | null;
  sleepHours: number | null;
  tags: string[];
  challenges: string[];
  helps: string[];
  notes: string;
  createdAt: string;
  updatedAt: string;
}
