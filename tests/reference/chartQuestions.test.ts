import { bundledPack } from '../../content/bundledPack';
import type { Question } from '../../domain/types/content';
import { readChart } from '../support/chartReadings';

type ChartQuery = Parameters<typeof readChart>;

const readBubble = (...query: ChartQuery) => readChart(...query)[0]!.value;
const readDew = (...query: ChartQuery) => readChart(...query)[1]!.value;
const parseLeadingNumber = (option: string) => parseFloat(option.replace('−', '-'));

function findQuestion(questionId: string) {
  return (bundledPack.questions as Question[]).find(({ id }) => id === questionId)!;
}

function findNearestIndex(values: number[], target: number): number {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

it.each([
  ['core-refrigerants-oils-q04', readBubble('R-410A', 100) - readBubble('R-22', 100)],
  ['core-refrigeration-basics-q11', readBubble('R-410A', 125)],
  ['t1-recovery-techniques-q04', readBubble('R-600a', 80)],
  ['t2-leak-detection-q03', 65 - readBubble('R-22', 55, 'psig')],
  ['t2-recovery-techniques-q05', readBubble('R-410A', 100) - readBubble('R-410A', 60)],
  ['t2-safety-q17', 57 - readDew('R-454B', 118, 'psig')],
  ['t2-systems-q08', readBubble('R-134a', 22, 'psig')],
  ['t2-systems-q09', 50 - readDew('R-407C', 63, 'psig')],
  ['t2-systems-q10', readBubble('R-454B', 346, 'psig') - 98],
  ['t2-systems-q11', readBubble('R-32', 133, 'psig') + 10],
  ['t3-chillers-q07', readBubble('R-11', 40)],
  ['t3-chillers-q08', readBubble('R-123', 4.2, 'psig')],
  ['t3-chillers-q09', readBubble('R-1233zd(E)', 75)],
  ['t3-chillers-q10', readBubble('R-123', 0, 'psig')],
  ['t3-chillers-q11', readBubble('R-11', 0, 'psig')],
  ['t3-recovery-charging-q09', readBubble('R-11', 18.6, 'inchesHg')],
  ['t3-recovery-requirements-q09', readBubble('R-1233zd(E)', 0, 'psig')],
])('gives the numeric key of %s', (questionId, chartValue) => {
  const { options, correctIndex } = findQuestion(questionId);

  expect(chartValue).toBeCloseTo(parseLeadingNumber(options[correctIndex]!), 0);
});

it.each([
  ['t1-recovery-techniques-q02', 75, 132],
  ['t2-systems-q14', 75, 162],
  ['t2-systems-q15', 70, 204],
])('identifies the keyed refrigerant of %s', (questionId, temperatureF, psig) => {
  const { options, correctIndex } = findQuestion(questionId);

  const pressures = options.map(refrigerantId => readBubble(refrigerantId, temperatureF));

  expect(findNearestIndex(pressures, psig)).toBe(correctIndex);
});

it.each([
  ['core-program-rules-q14', `${readBubble('R-1234yf', 104).toFixed(0)} psig`],
  ['t1-recovery-techniques-q03', `${readBubble('R-12', 70).toFixed(0)} psig`],
  ['t1-recovery-techniques-q07', `${readBubble('R-134a', 80).toFixed(0)} psig`],
  ['t1-recovery-techniques-q09', `${readBubble('R-600a', -10).toFixed(0)} in. Hg`],
  ['t2-systems-q12', `${readBubble('R-22', 80).toFixed(0)} psig`],
  ['t3-chillers-q06', `${(readBubble('R-1233zd(E)', 104) + 14.7).toFixed(0)} psia`],
  ['t3-leak-detection-q02', `${readBubble('R-123', 70)} in. Hg`],
  ['t3-leak-detection-q11', `${readBubble('R-11', 100)} psig`],
  ['t3-recovery-charging-q18', `${readBubble('R-123', 19, 'inchesHg').toFixed(0)} °F`],
  ['t3-recovery-charging-q19', `${readBubble('R-1233zd(E)', 18, 'inchesHg').toFixed(0)} °F`],
])('gives the reading that the key of %s rests on, %s', (questionId, chartText) => {
  expect(findQuestion(questionId).explanation).toContain(` ${chartText}`);
});
