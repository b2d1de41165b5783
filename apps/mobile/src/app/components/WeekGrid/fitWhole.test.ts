import { contrastOf, paleForPaper } from '../../styles/contrast';
import { fitWhole } from './fitWhole';

const SMALLEST_CELL = { width: 115, height: 35 };
const sized = (...texts) => texts.map((text) => ({ text, size: 12 }));

it('leaves texts that fit at their size', () => {
  expect(fitWhole(sized('Maths', 'Teacher 1'), SMALLEST_CELL)).toEqual([12, 12]);
});

it('shrinks a long text more than the short one beside it', () => {
  const [long, short] = fitWhole(sized('Environmental Systems and Societies with Fieldwork', '7A'), SMALLEST_CELL);
  expect(long).toBeLessThan(short);
  expect(long).toBeGreaterThan(6);
});

it('shrinks a word to keep it on one line, but wraps Chinese between its letters', () => {
  const tall = { width: 115, height: 100 };
  expect(fitWhole(sized('Naturwissenschaften'), { ...tall, width: 100 })[0]).toBeLessThan(10);
  expect(fitWhole(sized('中国语言文学与历史文化研究'), tall)).toEqual([12]);
});

it.each(['#000000', '#4f48c4', '#E54459', '#ffffff'])('gives black words 10:1 on the paper tint of %s', (color) => {
  expect(contrastOf(paleForPaper(color), '#000000')).toBeGreaterThan(10);
});
