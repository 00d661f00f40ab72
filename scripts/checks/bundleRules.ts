const LARGEST_BYTECODE = 6_000_000;

const UNWANTED: [pattern: RegExp, what: string][] = [
  [/^\/(dev|test|scripts|src\/__tests__)\//, 'tooling'],
  [/\/lucide-react-native\/dist\/\w+\/(lucide-react-native|icons\/index)\.\w+$/, 'a barrel'],
  [/\/date-fns\/(index|locale|fp)\.\w+$/, 'a barrel'],
  [/\/@expo-google-fonts\/[^/]+\/index\.\w+$/, 'a barrel'],
];

export interface Bundle {
  /** As its source map names them, from the project's root. */
  sources: string[];
  /** Null where it was exported without bytecode. */
  bytecodeSize: number | null;
}

export function bundleFaults({ sources, bytecodeSize }: Bundle): string[] {
  const faults = UNWANTED.flatMap(([pattern, what]) =>
    sources.filter((source) => pattern.test(source)).map((source) => `holds ${what}, ${source}`),
  );
  // This also fails if source maps change how they name files, which would blind the rules above.
  if (!sources.includes('/index.tsx')) faults.push('does not start from /index.tsx');
  if (bytecodeSize !== null && bytecodeSize >= LARGEST_BYTECODE) {
    faults.push(`has ${bytecodeSize} bytes of bytecode, and must stay under ${LARGEST_BYTECODE}`);
  }
  return faults;
}
