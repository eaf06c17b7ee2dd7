import { bundledReference } from '../../content/bundledReference';
import type { ReferenceLoaders } from '../../content/ContentPack';

const citation = '40 CFR 82.156(b)';

export const PROVIDER_LIST_URL = 'https://www.epa.gov/section608';

/** A few records per file. The saturation tables are physical data, so they are the real ones. */
export const fixtureReference: ReferenceLoaders = {
  loadSaturationTables: bundledReference.loadSaturationTables,
  loadKeyNumbers: () => [
    {
      id: 'venting-date',
      sectionId: 'core',
      group: { en: 'Dates', es: 'Fechas' },
      label: { en: 'Venting became illegal', es: 'Se prohibió liberar' },
      value: { en: 'July 1, 1992', es: '1 de julio de 1992' },
      citation,
    },
    {
      id: 'rupture-disc',
      sectionId: 't3',
      group: { en: 'Pressures', es: 'Presiones' },
      label: { en: 'The rupture disc bursts at', es: 'El disco de ruptura revienta a' },
      value: { en: '15 psig', es: '15 psig' },
      citation,
    },
  ],
  loadRuleChanges: () => [
    {
      id: 'comfort-leak-rate',
      sectionIds: ['t2', 't3'],
      topic: { en: 'Comfort cooling leak rate', es: 'Tasa de fuga en confort' },
      oldClaim: { en: 'The trigger is 15%.', es: 'El límite es del 15%.' },
      currentRule: { en: 'The trigger is 10%.', es: 'El límite es del 10%.' },
      citation,
    },
  ],
  loadRefrigerants: () => [
    { id: 'R-1233zd(E)', family: 'hcfo', safetyClass: 'A1', odp: 0.0003, citations: [citation] },
  ],
  loadGlossary: () => [
    {
      id: 'evacuation',
      term: { en: 'Evacuation', es: 'Evacuación' },
      definition: { en: 'Pulling a vacuum.', es: 'Hacer vacío.' },
      aliases: ['evacuate'],
    },
    {
      id: 'superheat',
      term: { en: 'Superheat', es: 'Sobrecalentamiento' },
      definition: { en: 'Degrees above saturation.', es: 'Grados sobre la saturación.' },
      aliases: [],
    },
  ],
  loadExamDayTopics: () => [
    {
      id: 'what-to-bring',
      title: { en: 'What to bring', es: 'Qué llevar' },
      points: [{ en: 'Bring a photo ID.', es: 'Lleva una identificación con foto.' }],
      citation,
      link: { label: { en: 'Provider list', es: 'Lista de proveedores' }, url: PROVIDER_LIST_URL },
    },
  ],
};
