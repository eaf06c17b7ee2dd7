import { isOfficialUrl } from '../../scripts/content/checks/citations';
import { findDuplicates } from '../../scripts/content/checks/references';
import { readPack } from '../../scripts/content/pack/readPack';

const ATMOSPHERIC_PSIA = 14.696;
const INCHES_HG_PER_PSI = 2.036;

const { reference, saturationTables, sections } = readPack();

/** Interpolates the bubble pressure linearly. Returns NaN outside the refrigerant's table. */
function interpolateBubblePsia(refrigerantId: string, temperatureF: number): number {
  const table = saturationTables.find(({ id }) => id === refrigerantId);
  if (!table) return NaN;
  const rowIndex = (temperatureF - table.startTemperatureF) / table.stepF;
  const lowerPsia = table.bubblePsia[Math.floor(rowIndex)] ?? NaN;
  const upperPsia = table.bubblePsia[Math.ceil(rowIndex)] ?? NaN;
  return lowerPsia + (upperPsia - lowerPsia) * (rowIndex % 1);
}

describe('reference files', () => {
  it.each(Object.entries(reference))('has unique ids in %s', (_baseName, records) => {
    expect(findDuplicates(records.map(({ id }) => id))).toEqual([]);
  });
});

describe('saturation tables', () => {
  it('covers 17 refrigerants', () => {
    expect(new Set(saturationTables.map(({ id }) => id)).size).toBe(17);
  });

  it.each([
    ['R-22', 121.4],
    ['R-134a', 71.1],
  ])('gives %s at 70 °F as %d psig', (refrigerantId, expectedPsig) => {
    expect(interpolateBubblePsia(refrigerantId, 70) - ATMOSPHERIC_PSIA).toBeCloseTo(
      expectedPsig,
      1,
    );
  });

  it('gives R-123 at 40 °F within 0.1 of 18.1 in. Hg vacuum', () => {
    const vacuumPsi = ATMOSPHERIC_PSIA - interpolateBubblePsia('R-123', 40);

    expect(Math.abs(vacuumPsi * INCHES_HG_PER_PSI - 18.1)).toBeLessThan(0.1);
  });

  it('has strictly increasing pressures, so that a reverse look-up is unique', () => {
    for (const pressures of saturationTables.flatMap(table => [
      table.bubblePsia,
      table.dewPsia ?? [],
    ])) {
      expect(pressures).toEqual([...new Set(pressures)].sort((left, right) => left - right));
    }
  });

  it('has no dew pressure above its bubble pressure', () => {
    const invalidTables = saturationTables.filter(({ bubblePsia, dewPsia }) =>
      dewPsia?.some((pressure, index) => pressure > (bubblePsia[index] ?? 0)),
    );

    expect(invalidTables).toEqual([]);
  });
});

describe('key numbers', () => {
  it.each(sections)('has at least 15 rows for section $id', ({ id }) => {
    expect(
      reference.keyNumbers.filter(({ sectionId }) => sectionId === id).length,
    ).toBeGreaterThanOrEqual(15);
  });

  it('has the same numbers in the English and Spanish values', () => {
    const extractNumbers = (text: string) => text.match(/\d+/g)?.join();

    expect(
      reference.keyNumbers.filter(
        ({ value }) => extractNumbers(value.en) !== extractNumbers(value.es),
      ),
    ).toEqual([]);
  });
});

describe('refrigerants', () => {
  it('has a record for every saturation table', () => {
    expect(reference.refrigerants.map(({ id }) => id)).toEqual(
      expect.arrayContaining(saturationTables.map(({ id }) => id)),
    );
  });

  it.each([
    ['low', 0, 45],
    ['medium', 45, 170],
    ['high', 170, 355],
  ])(
    'keeps tabulated refrigerants of pressure class %s within %i to %i psia at 104 °F',
    (pressureClass, minimumPsia, maximumPsia) => {
      const outOfRangeRefrigerants = reference.refrigerants
        .filter(refrigerant => refrigerant.pressureClass === pressureClass)
        .map(({ id }) => ({ id, psia: interpolateBubblePsia(id, 104) }))
        .filter(({ psia }) => psia < minimumPsia || psia > maximumPsia);

      expect(outOfRangeRefrigerants).toEqual([]);
    },
  );

  it('omits the pressure class of R-32, which is within 2% of a class boundary', () => {
    expect(reference.refrigerants.find(({ id }) => id === 'R-32')).not.toHaveProperty(
      'pressureClass',
    );
  });
});

describe('glossary', () => {
  it('has at least 115 terms', () => {
    expect(reference.glossary.length).toBeGreaterThanOrEqual(115);
  });

  it('maps each English spelling to one term', () => {
    const spellings = reference.glossary.flatMap(({ term, aliases }) => [term.en, ...aliases]);

    expect(findDuplicates(spellings.map(spelling => spelling.toLowerCase()))).toEqual([]);
  });
});

describe('exam day', () => {
  it('links only to government hosts', () => {
    expect(reference.examDay.filter(({ link }) => link && !isOfficialUrl(link.url))).toEqual([]);
  });
});
