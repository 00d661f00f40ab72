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

export type Rating = 'mood' | 'energy' | 'stress';

export type Measure = Rating | 'sleepHours';

/** A check-in's three lists of short texts, each of which is an entry. */
export type EntryList = 'tags' | 'challenges' | 'helps';

/** Enough to find a check-in: its date says which month's record holds it. */
export type CheckInPlace = Pick<CheckIn, 'id' | 'date'>;

/** A day's check-ins, latest first, and the one value of each measure that they come to. */
export interface LoggedDay extends Record<Measure, number | null> {
  date: string;
  checkIns: CheckIn[];
}
