import type { HolderType, SchoolData, TimetableVersion } from '@school-timetable/timetable';

import { PAPER } from '../../../../repositories/printing';
import type { WallPage } from './planWall';

/** What every page of an export has in common. */
export type Source = { data: SchoolData; version: TimetableVersion; type: HolderType; validFrom: string };

/** One class's, teacher's or room's week, or a page of a wall sheet. */
export type PageContent = { title: string } & ({ holderId: string } | { wall: WallPage });

/** In points. Most printers cannot reach the outer 6 mm. */
export const EDGE = 26;
export const HEAD_HEIGHT = 46;
export const BODY = { width: PAPER.width - 2 * EDGE, height: PAPER.height - 2 * EDGE - HEAD_HEIGHT };
