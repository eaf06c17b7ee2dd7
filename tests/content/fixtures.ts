import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { Lesson, Question } from '../../domain/types/content';
import type { Pack } from '../../scripts/content/pack/readPack';
import { buildQuestion as buildFixtureQuestion } from '../support/fixturePack';

/** The fixture question with natural-language text, which the content checks analyze. */
export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return buildFixtureQuestion({
    id: 'unit-a-q01',
    topic: 'unit-a',
    stem: 'Which part absorbs heat?',
    options: ['Evaporator', 'Condenser', 'Compressor', 'Receiver'],
    correctIndex: 0,
    explanation: 'Boiling refrigerant takes in heat.',
    optionRationales: [null, 'It rejects heat.', 'It raises pressure.', 'It stores liquid.'],
    citation: '40 CFR 82.152',
    supportsTrueFalse: true,
    contentVersion: '2027.1',
    ...overrides,
  });
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: 'unit-a-l1',
    unitId: 'unit-a',
    order: 1,
    title: 'The cycle',
    cards: ['## Remember\n\nThe evaporator absorbs heat.'],
    quizQuestionIds: ['unit-a-q01'],
    ...overrides,
  };
}

export function buildPack(overrides: Partial<Pack> = {}): Pack {
  return {
    manifest: { contentVersion: '2027.1', rulesCheckedOn: '2027-01-09' },
    sections: [{ id: 'core', title: 'Core', order: 1 }],
    units: [
      { id: 'unit-a', sectionId: 'core', title: 'Unit A', spanishTitle: 'Unidad A', order: 1 },
    ],
    questions: [buildQuestion()],
    lessons: [buildLesson()],
    citations: {},
    figures: [],
    saturationTables: [],
    reference: { keyNumbers: [], ruleChanges: [], refrigerants: [], glossary: [], examDay: [] },
    schemaFaults: [],
    ...overrides,
  };
}

export function createTemporaryDirectory(): string {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'subcool-content-'));
}
