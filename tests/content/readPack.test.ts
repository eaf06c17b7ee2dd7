import fs from 'node:fs';
import path from 'node:path';

import { buildQuestion, createTemporaryDirectory } from './fixtures';
import { getFigureSourcePath } from '../../scripts/content/pack/files';
import { readPack } from '../../scripts/content/pack/readPack';

describe('readPack', () => {
  let projectDirectory: string;

  function writeQuestionFile(text: string): void {
    const directory = path.join(projectDirectory, 'content/questions');
    fs.mkdirSync(directory, { recursive: true });
    fs.writeFileSync(path.join(directory, 'unit-a.json'), text);
  }

  beforeEach(() => {
    projectDirectory = createTemporaryDirectory();
  });

  afterEach(() => fs.rmSync(projectDirectory, { recursive: true }));

  it('reads missing files as empty', () => {
    expect(readPack(projectDirectory)).toMatchObject({
      questions: [],
      citations: {},
      schemaFaults: [],
    });
  });

  it('reports malformed JSON with its file name', () => {
    writeQuestionFile('[{');

    expect(readPack(projectDirectory).schemaFaults).toEqual([
      expect.stringContaining('questions/unit-a.json: SyntaxError'),
    ]);
  });

  it('reports an invalid record and retains the valid ones', () => {
    writeQuestionFile(
      JSON.stringify([buildQuestion(), buildQuestion({ id: 'invalid', correctIndex: 1 })]),
    );

    expect(readPack(projectDirectory)).toMatchObject({
      questions: [buildQuestion()],
      schemaFaults: [expect.stringContaining('unit-a.json[invalid].optionRationales')],
    });
  });
});

describe('getFigureSourcePath', () => {
  it('converts the id to a PascalCase component name', () => {
    expect(getFigureSourcePath('a2l-cylinder')).toBe('components/figures/A2lCylinderFigure.tsx');
  });
});
