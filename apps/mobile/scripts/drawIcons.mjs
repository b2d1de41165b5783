// Draws the Android, iOS and browser icons from the blocks of the app's mark.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { crc32, deflateSync } from 'node:zlib';

const inApp = (file) => path.resolve(import.meta.dirname, '..', file);
const { size, blocks } = JSON.parse(readFileSync(inApp('src/app/styles/mark.json'), 'utf8'));

const write = (file, content) => {
  mkdirSync(path.dirname(inApp(file)), { recursive: true });
  writeFileSync(inApp(file), content);
};

const outlineOf = ({ x, y, width, height }, margin = 0) => `M${x + margin},${y + margin}h${width}v${height}h${-width}z`;

const svg = () => {
  const paths = blocks.map((block) => `<path fill="${block.fill}" d="${outlineOf(block)}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${paths.join('')}</svg>\n`;
};

const androidVector = (dp, margin) => {
  const side = size + 2 * margin;
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">`,
    ...blocks.map(
      (block) => `    <path android:fillColor="${block.fill}" android:pathData="${outlineOf(block, margin)}" />`,
    ),
    '</vector>\n',
  ].join('\n');
};

const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

const pngChunk = (type, data) => {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
};

/** On white, since the App Store refuses an icon with transparency. */
const png = (side, unit) => {
  const margin = (side - size * unit) / 2;
  const rows = Array.from({ length: side }, () => Buffer.alloc(side * 3, 0xff));
  for (const { x, y, width, height, fill } of blocks) {
    for (const row of rows.slice(margin + y * unit, margin + (y + height) * unit)) {
      row.fill(fill.slice(1), (margin + x * unit) * 3, (margin + (x + width) * unit) * 3, 'hex');
    }
  }
  const eightBitRgb = Buffer.from([8, 2, 0, 0, 0]);
  const unfiltered = Buffer.from([0]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', Buffer.concat([uint32(side), uint32(side), eightBitRgb])),
    pngChunk('IDAT', deflateSync(Buffer.concat(rows.flatMap((row) => [unfiltered, row])))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
};

write('public/icon.svg', svg());
// Launchers may mask all but a circle of 66 in the foreground's 108.
write('android/app/src/main/res/drawable/ic_launcher_foreground.xml', androidVector(108, 24));
write('android/app/src/main/res/mipmap-anydpi/ic_launcher.xml', androidVector(48, 3));
write('ios/SchoolTimetable/Images.xcassets/AppIcon.appiconset/AppIcon.png', png(1024, 20));
