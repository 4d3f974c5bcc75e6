import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {escapeSpreadsheetText, formatCsv} from '../../lib/Domain/csv';

test.each([
  ['=1+1', "'=1+1"],
  ['+Sam', "'+Sam"],
  ['-Sam', "'-Sam"],
  ['@Sam', "'@Sam"],
  ['Sam;=1+1', "Sam;'=1+1"],
  ['007', "'007"],
  ['1/2', "'1/2"],
  ['TRUE', "'TRUE"],
  ['Anne-Marie', 'Anne-Marie'],
  ['2nd door', '2nd door'],
])('escapes %s as %s', (text, expectedText) => {
  expect(escapeSpreadsheetText(text)).toBe(expectedText);
});

test('an independent parser reads back every string', () => {
  const cells = fc.string({unit: fc.constantFrom(...'a,;" \r\n🎉')});
  fc.assert(
    fc.property(fc.array(fc.tuple(cells, cells)), rows => {
      expect(parse(formatCsv(rows), {bom: true})).toEqual(rows);
    }),
    {seed: 1},
  );
});
