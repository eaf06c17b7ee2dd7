import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Returns the text of `filePath`, or undefined when the file does not exist. */
export function readOptionalFile(filePath: string): string | undefined {
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : undefined;
}

/** Returns the sorted names of the JSON files in `directory`, which may not exist. */
export function listJsonFiles(directory: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort();
}

/** Returns the project-relative path of the component that draws `figureId`. */
export function getFigureSourcePath(figureId: string): string {
  const componentName = figureId.replace(/(?:^|-)(\w)/g, (_, initial: string) =>
    initial.toUpperCase(),
  );
  return `components/figures/${componentName}Figure.tsx`;
}
