import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { bundledPack } from './bundledPack';
import { loadCatalog } from './catalog';
import { SECTION_IDS } from '../domain/types/content';
import { getIds } from '../tests/support/domainBuilders';

const { units, lessons } = bundledPack;
const unitFileNames = units.map(unit => `${unit.id}.json`);

function compareOrder(a: { order: number }, b: { order: number }): number {
  return a.order - b.order;
}

describe.each(['questions', 'lessons'] as const)('the bundled %s', kind => {
  const directory = path.join(__dirname, kind);

  it('have one file on disk for each unit', () => {
    expect(readdirSync(directory).toSorted()).toEqual(unitFileNames.toSorted());
  });

  it('hold the records of every file, in unit order', () => {
    const expectedIds = unitFileNames.flatMap(fileName =>
      getIds(JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))),
    );

    expect(bundledPack[kind]).toMatchObject(expectedIds.map(id => ({ id })));
  });
});

it('lists the units in course order', () => {
  const expectedUnits = SECTION_IDS.flatMap(sectionId =>
    units.filter(unit => unit.sectionId === sectionId).sort(compareOrder),
  );

  expect(getIds(units)).toEqual(getIds(expectedUnits));
});

it('lists the lessons in course order', () => {
  const expectedLessons = units.flatMap(unit =>
    lessons.filter(lesson => lesson.unitId === unit.id).sort(compareOrder),
  );

  expect(getIds(lessons)).toEqual(getIds(expectedLessons));
});

it('loads all 451 questions with none skipped', () => {
  const logError = jest.fn();

  const { questions } = loadCatalog(bundledPack, logError);

  expect(logError).not.toHaveBeenCalled();
  expect(questions).toHaveLength(451);
});
