import path from 'node:path';

import { ContentReader } from './ContentReader';
import { getFigureSourcePath, PROJECT_DIRECTORY, readOptionalFile } from './files';
import {
  examDayTopicSchema,
  glossaryTermSchema,
  keyNumberSchema,
  type ReferenceRecords,
  refrigerantSchema,
  ruleChangeSchema,
  type SaturationTable,
  saturationTableSchema,
} from './referenceSchemas';
import {
  citationSchema,
  type Figure,
  figureSchema,
  lessonSchema,
  type Manifest,
  manifestSchema,
  questionSchema,
  sectionSchema,
  unitSchema,
} from './schemas';
import type { Citation, Lesson, Question, Section, Unit } from '../../../domain/types/content';

/** `source` is the component's code, or undefined when its file is missing. */
export type FigureWithSource = Figure & { source: string | undefined };

export type Pack = {
  manifest: Manifest | undefined;
  sections: Section[];
  units: Unit[];
  questions: Question[];
  lessons: Lesson[];
  citations: Record<string, Citation>;
  figures: FigureWithSource[];
  saturationTables: SaturationTable[];
  reference: ReferenceRecords;
  schemaFaults: string[];
};

/** Reads the valid records of `<projectDirectory>/content` and lists the rest in `schemaFaults`. */
export function readPack(projectDirectory = PROJECT_DIRECTORY): Pack {
  const reader = new ContentReader(path.join(projectDirectory, 'content'));
  return {
    manifest: reader.readValue('manifest.json', manifestSchema),
    sections: reader.readArray('sections.json', sectionSchema),
    units: reader.readArray('units.json', unitSchema),
    questions: reader.readDirectory('questions', questionSchema),
    lessons: reader.readDirectory('lessons', lessonSchema),
    citations: reader.readDictionary('citations.json', citationSchema),
    figures: reader.readArray('figures.json', figureSchema).map(figure => ({
      ...figure,
      source: readOptionalFile(path.join(projectDirectory, getFigureSourcePath(figure.id))),
    })),
    saturationTables: reader.readArray('reference/saturation.json', saturationTableSchema),
    reference: {
      keyNumbers: reader.readArray('reference/keyNumbers.json', keyNumberSchema),
      ruleChanges: reader.readArray('reference/ruleChanges.json', ruleChangeSchema),
      refrigerants: reader.readArray('reference/refrigerants.json', refrigerantSchema),
      glossary: reader.readArray('reference/glossary.json', glossaryTermSchema),
      examDay: reader.readArray('reference/examDay.json', examDayTopicSchema),
    },
    schemaFaults: reader.faults,
  };
}
