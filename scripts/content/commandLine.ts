import { z } from 'zod';

/** Runs `command`. If it throws, prints the message without a stack trace and sets exit code 1. */
export function runCommand(command: () => void): void {
  try {
    command();
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
    process.exitCode = 1;
  }
}

export function assertKnownValues(
  parameterName: string,
  values: readonly string[],
  knownValues: readonly string[],
): void {
  const unknownValue = values.find(value => !knownValues.includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`${parameterName} "${unknownValue}" is not one of: ${knownValues.join(', ')}`);
  }
}
