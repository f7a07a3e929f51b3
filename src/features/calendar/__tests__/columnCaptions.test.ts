import { formatMoney } from '../../../domain/money';
import { fitColumnCaptions } from '../columnCaptions';

const COLUMN_WIDTH_BY_SCREEN_WIDTH = { 320: 39.4, 360: 45.1 };

function fitCaptions(values, screenWidth) {
  return fitColumnCaptions(
    values.map(valuePence => ({ count: 3, valuePence })),
    COLUMN_WIDTH_BY_SCREEN_WIDTH[screenWidth],
    pence => formatMoney(pence, 'GBP'),
  );
}

test.each([
  [[23_650, 1850], 360, ['£236.50', '£18.50']],
  [[23_650, 1850], 320, ['£236', '£18']],
  [[1850], 320, ['£18.50']],
  [[123_450], 360, ['£1,234']],
  [[null], 320, ['3 jobs']],
])('captions the values %j at %i points as %j', (values, screenWidth, expectedCaptions) => {
  expect(fitCaptions(values, screenWidth).captions).toEqual(expectedCaptions);
});

test.each([23_650, 123_450, null])('keeps the value %p legible at 320 points', valuePence => {
  expect(fitCaptions([valuePence], 320).fontSize).toBeGreaterThanOrEqual(10.5);
});
