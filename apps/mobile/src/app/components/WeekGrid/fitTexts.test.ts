import { contrastOf, paleForPaper } from '../../styles/contrast';
import { fitTexts, LINE_HEIGHT } from './fitTexts';

const sized = (...texts) => texts.map((text) => ({ text, size: 12 }));

describe('on screen', () => {
  const fit = (...texts) => fitTexts(sized(...texts), { width: 44, height: 32 }, 8.5);

  it('keeps a short name at its size', () => {
    expect(fit('Art')).toEqual([{ size: 12, lines: 1, isWhole: true }]);
  });

  it('cuts a word that is too long, and never breaks it', () => {
    expect(fit('Mathematics')).toEqual([{ size: 8.5, lines: 1, isWhole: false }]);
    expect(fit('Pure Mathematics today')).toEqual([{ size: 8.5, lines: 2, isWhole: false }]);
  });

  it('counts on a text being whole only where a wider font would leave it so', () => {
    const [tight, roomy] = [64, 80].map((width) => fitTexts(sized('Geography'), { width, height: 32 }, 8.5)[0]);
    expect([tight.isWhole, roomy.isWhole]).toEqual([false, true]);
  });

  it('wraps words and Chinese characters', () => {
    expect(fit('Physical Education')[0].lines).toBeGreaterThan(1);
    expect(fit('道德与法治教育')[0].lines).toBeGreaterThan(1);
  });

  it('allows no line that the box would clip, and drops the last text first', () => {
    const fitted = fit('Life and Earth Sciences of the Sea', 'AB, CD, EF, GH', 'Lab 1', 'Group 2');
    expect(fitted.map(({ lines }) => lines)).toEqual([1, 1, 1, 0]);
    expect(fitted.reduce((sum, { size, lines }) => sum + size * lines * LINE_HEIGHT, 0)).toBeLessThanOrEqual(32);
  });
});

describe('on paper', () => {
  const SMALLEST_CELL = { width: 115, height: 35 };
  const sizesOf = (texts, box) => fitTexts(texts, box).map(({ size }) => size);

  it('leaves texts that fit at their size', () => {
    expect(sizesOf(sized('Maths', 'Teacher 1'), SMALLEST_CELL)).toEqual([12, 12]);
  });

  it('shrinks a long text more than the short one beside it', () => {
    const [long, short] = sizesOf(sized('Environmental Systems and Societies with Fieldwork', '7A'), SMALLEST_CELL);
    expect(long).toBeLessThan(short);
    expect(long).toBeGreaterThan(6);
  });

  it('shrinks a word to keep it on one line, but wraps Chinese between its letters', () => {
    const tall = { width: 115, height: 100 };
    expect(sizesOf(sized('Naturwissenschaften'), { ...tall, width: 100 })[0]).toBeLessThan(10);
    expect(sizesOf(sized('中国语言文学与历史文化研究'), tall)).toEqual([12]);
  });

  it.each(['#000000', '#4f48c4', '#E54459', '#ffffff'])('gives black words 10:1 on the tint of %s', (color) => {
    expect(contrastOf(paleForPaper(color), '#000000')).toBeGreaterThan(10);
  });
});
