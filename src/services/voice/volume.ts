/**
 * The gain at which a sound plays at min(system level, cap). A gain multiplies the system level,
 * so where that level is unknown the cap itself is the gain that can never be too loud.
 */
export function gainFor(capPercent: number, systemLevel: number | null): number {
  const cap = capPercent / 100;
  return systemLevel ? Math.min(1, cap / systemLevel) : cap;
}
