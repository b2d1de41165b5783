import { createReport } from '@school-timetable/timetable';
import { createWording } from '@school-timetable/wording';

import { EXIT } from '../exit';
import { readLessons } from '../files/resultFile';
import { readSchool } from '../files/schoolFile';
import { reportData, wordReport } from '../reportData';
import { summarise } from '../summary';
import { print } from '../text';

export const runCheck = (schoolPath: string, resultPath: string, options: { json?: boolean }): void => {
  const data = readSchool(schoolPath);
  const lessons = readLessons(resultPath, data);
  const report = createReport(data, lessons);
  const worded = wordReport(report, createWording('en', data, lessons));
  if (report.conflicts.length > 0) process.exitCode = EXIT.faulty;
  if (options.json) process.stdout.write(`${JSON.stringify({ score: report.score, ...reportData(report, worded) })}\n`);
  else print(process.stdout, summarise(report, worded));
};
