import { applyTradePronunciation } from './pronunciation';

it.each([
  ['R-410A', 'R four ten A'],
  ['R-22', 'R twenty-two'],
  ['R-134a', 'R one thirty-four A'],
  ['R-404A', 'R four oh four A'],
  ['R-600a', 'R six hundred A'],
  ['R-1234ze(E)', 'R twelve thirty-four Z E E'],
  ['0 psig', '0 P S I G'],
  ['10 in. Hg vacuum', '10 inches of mercury vacuum'],
  ['1 in. Hg', '1 inch of mercury'],
  ['25 mm Hg', '25 millimeters of mercury'],
  ['-10 °F', 'minus 10 degrees Fahrenheit'],
  ['−12 °F', 'minus 12 degrees Fahrenheit'],
  ['It holds 5 lb.', 'It holds 5 pounds.'],
  ['a 30 lb cylinder', 'a 30 pound cylinder'],
  ['a 1/4 in. hose', 'a one quarter inch hose'],
  ['Air leaks in.', 'Air leaks in.'],
  ['6 ÷ 3 × 2 = 4', '6 divided by 3 times 2 equals 4'],
  ['Type I, Type II and Type III', 'Type one, Type two and Type three'],
  ['Section 608', 'Section six oh eight'],
  ['A2L HFCs', "A 2 L H F C's"],
  ['OSHA', 'oh-sha'],
  ['DOT-4BA400', 'D O T 4 B A 400'],
])('pronounces %j as %j', (text, expectedText) => {
  expect(applyTradePronunciation(text)).toBe(expectedText);
});
