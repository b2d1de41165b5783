import { createWorkbook, type Workbook } from 'excel-builder-vanilla';
import { strToU8, zipSync } from 'fflate';

/** The .xlsx file of the workbook that `fill` makes. The library's own packing needs workers, which Hermes lacks. */
export const workbookBytes = async (fill: (workbook: Workbook) => void): Promise<Uint8Array> => {
  const workbook = createWorkbook();
  // The library looks texts up in a plain object, where a name such as "constructor" would be found too soon.
  workbook.sharedStrings.strings = Object.create(null);
  // Its first fill is an empty element, which strict readers refuse.
  workbook.getStyleSheet().fills[0] = { type: 'pattern', patternType: 'none' };
  fill(workbook);
  const parts = Object.entries(await workbook.generateFiles());
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path.slice(1), strToU8(xml)])));
};
