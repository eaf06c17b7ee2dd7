import { buildAnswerEvents, buildBackup } from './support/builders';
import { readFixtureBackup } from './support/formatFixtures';
import { parseBackup, serializeBackup } from '../../database/backup';

const backup = buildBackup({ events: buildAnswerEvents(2) });
const text = serializeBackup(backup);
const indentedText = JSON.stringify(JSON.parse(text), null, 2);

it.each([
  ['no change', text],
  ['a byte-order mark', `\uFEFF${text}`],
  ['space indentation and a final newline', `${indentedText}\n`],
  ['tab indentation', JSON.stringify(JSON.parse(text), null, '\t')],
  ['CRLF line endings', indentedText.replaceAll('\n', '\r\n')],
  ['CR line endings', indentedText.replaceAll('\n', '\r')],
  [
    'reordered keys',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
])('parses the same backup from a file saved with %s', (_, fileText) => {
  expect(parseBackup(fileText)).toEqual({ backup });
});

it('reports a file that is cut off at any length as truncated', () => {
  for (let length = 1; length < text.length; length += 1) {
    expect({ length, ...parseBackup(text.slice(0, length)) }).toEqual({
      length,
      fault: 'truncated',
    });
  }
});

it.each(['null', '[]', '{"format":"other-app"}', '%PDF-1.7'])('reports %s as foreign', fileText => {
  expect(parseBackup(fileText)).toEqual({ fault: 'unknownFormat' });
});

it('reports a newer version whatever else the file holds', () => {
  const fileText = '{"format":"subcool-608-backup","schemaVersion":99,"archive":""}';

  expect(parseBackup(fileText)).toEqual({ fault: 'newerVersion' });
});

it.each([
  ['no schemaVersion', /"schemaVersion":\d+,/, ''],
  ['an unknown target', /"target":"\w+"/, '"target":"t4"'],
  ['an unknown event type', /answerRecorded/, 'answerDeleted'],
  ['an impossible date', /"date":"[\d-]+"/, '"date":"2027-02-30"'],
  ['a prototype key as a question id', /"questionId":"[\w-]+"/, '"questionId":"__proto__"'],
  ['an id that Android could not read back', /"id":"/, `"id":"${'x'.repeat(2_100_000)}`],
  ['an attempt with an extra answer', /"answers":\[/, '"answers":[null,'],
  ['a submitted attempt without scores', /"sectionScores":\[\{.*?\]/, '"sectionScores":[]'],
])('reports a file with %s as damaged', (_, pattern, replacement) => {
  expect(parseBackup(readFixtureBackup(1).replace(pattern, replacement))).toEqual({
    fault: 'corrupt',
  });
});
