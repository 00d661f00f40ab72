/** Prints a check's outcome, and fails the process if it found anything. */
export function report(subject: string, faults: string[]): void {
  for (const fault of faults) console.error(`${subject}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`${subject}: no faults.`);
}
