const SMALL_NUMBER_WORDS = (
  'oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Singular and plural names. A symbol precedes any other that is its prefix. */
const UNIT_NAMES: Record<string, [string, string]> = {
  'in. Hg': ['inch of mercury', 'inches of mercury'],
  'mm Hg': ['millimeter of mercury', 'millimeters of mercury'],
  'kg/m³': ['kilogram per cubic meter', 'kilograms per cubic meter'],
  'cm/s': ['centimeter per second', 'centimeters per second'],
  'sq ft': ['square foot', 'square feet'],
  '°F': ['degree Fahrenheit', 'degrees Fahrenheit'],
  '°C': ['degree Celsius', 'degrees Celsius'],
  ppm: ['part per million', 'parts per million'],
  lb: ['pound', 'pounds'],
  oz: ['ounce', 'ounces'],
  ft: ['foot', 'feet'],
  mm: ['millimeter', 'millimeters'],
  kg: ['kilogram', 'kilograms'],
  g: ['gram', 'grams'],
};
const UNIT_SYMBOLS = Object.keys(UNIT_NAMES).join('|').replaceAll('.', '\\.');
const UNIT_PATTERN = new RegExp(`(^|[\\s(-])(${UNIT_SYMBOLS})(?!\\w)`, 'g');
/** Matches the text before the unit in "1 lb" and in "a 30 lb cylinder". */
const SINGULAR_QUANTITY_PATTERN = /(^|\s)(1|an? [\d,.]+)$/i;

const REFRIGERANT_PATTERN = /\bR-(\d{2,4})([a-zA-Z]*)(?:\(([EZ])\))?/g;
const ACRONYM_PATTERN = /\b([A-Z]{2,}|[AB]\dL?)(s?)\b/g;

/** Acronyms that are spoken as words. Every other one is spelled. */
const ACRONYM_WORDS: Record<string, string> = {
  AIM: 'aim',
  ASHRAE: 'ash-ray',
  HEPA: 'hepa',
  MVAC: 'em-vack',
  OSHA: 'oh-sha',
  SNAP: 'snap',
};

const REPLACEMENTS: [RegExp, string][] = [
  [/\b608\b/g, 'six oh eight'],
  [/\b609\b/g, 'six oh nine'],
  [/-4BA(?=\d)/g, ' 4 BA '],
  [/-4BA\b/g, ' 4 BA'],
  [/\bIII\b/g, 'three'],
  [/\bII\b/g, 'two'],
  [/\b([Tt]ypes?|[Cc]lass) I\b/g, '$1 one'],
  [/\bA\/C\b/g, 'AC'],
  [/([A-Z])\/(?=[A-Z])/g, '$1 '],
  [/(\/\d+|(?:^|\s)1) in\./g, '$1 inch'],
  [/(\d) in\./g, '$1 inches'],
  [/\b1\/2\b/g, 'one half'],
  [/\b1\/4\b/g, 'one quarter'],
  [/\b3\/8\b/g, 'three eighths'],
  [/\b1\/16\b/g, 'one sixteenth'],
  [/(^|[\s(])[-−] ?(?=\d)/g, '$1minus '],
  [/−/g, 'minus'],
  [/\+/g, 'plus'],
  [/×/g, 'times'],
  [/÷/g, 'divided by'],
  [/=/g, 'equals'],
];

function spellLetters(letters: string): string {
  return [...letters.toUpperCase()].join(' ');
}

/** Pronounces one or two `digits` of a refrigerant number. */
function pronounceDigitGroup(digits: string): string {
  if (digits === '00') return 'hundred';
  const value = Number(digits);
  if (value < 20) return `${digits.startsWith('0') ? 'oh ' : ''}${SMALL_NUMBER_WORDS[value]}`;
  const onesSuffix = value % 10 === 0 ? '' : `-${SMALL_NUMBER_WORDS[value % 10]}`;
  return `${TENS_WORDS[Math.floor(value / 10) - 2]}${onesSuffix}`;
}

function pronounceRefrigerants(text: string): string {
  return text.replace(REFRIGERANT_PATTERN, (_, digits: string, suffix: string, isomer = '') => {
    const digitGroups = [digits.slice(0, -2), digits.slice(-2)].filter(group => group !== '');
    return ['R', ...digitGroups.map(pronounceDigitGroup), spellLetters(suffix + isomer)]
      .join(' ')
      .trim();
  });
}

function pronounceUnits(text: string): string {
  return text
    .replace(UNIT_PATTERN, (_, separator: string, symbol: string, offset: number) => {
      const isSingular = SINGULAR_QUANTITY_PATTERN.test(text.slice(0, offset));
      return `${separator}${UNIT_NAMES[symbol]?.[isSingular ? 0 : 1]}`;
    })
    .replace(/\bpsi[ag]?\b/gi, spellLetters);
}

function pronounceSymbols(text: string): string {
  return REPLACEMENTS.reduce((result, [pattern, words]) => result.replace(pattern, words), text);
}

function pronounceAcronyms(text: string): string {
  return text.replace(ACRONYM_PATTERN, (_, acronym: string, pluralSuffix: string) => {
    const word = ACRONYM_WORDS[acronym];
    if (word) return word + pluralSuffix;
    return spellLetters(acronym) + (pluralSuffix === '' ? '' : "'s");
  });
}

/** Rewrites English `text` so that a speech engine says it as a technician does. */
export function applyTradePronunciation(text: string): string {
  return pronounceAcronyms(pronounceSymbols(pronounceUnits(pronounceRefrigerants(text))));
}
