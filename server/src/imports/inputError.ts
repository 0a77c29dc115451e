/** A fault in an administrator's file or arguments, with a message that says how to correct it. */
export class InputError extends Error {}

/** A position in a CSV file, as a text editor numbers it. */
export interface FileLocation {
  fileName: string;
  line: number;
}

export function createCellError(location: FileLocation, column: string, problem: string) {
  return new InputError(
    `${location.fileName}, line ${location.line}, column ${column}: ${problem}`,
  );
}
