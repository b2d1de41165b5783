import type { SchoolData, Subject } from '@school-timetable/timetable';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TwoWayScroller } from '../../components/SchoolGrid/TwoWayScroller';
import { Tappable } from '../../components/Tappable';
import { fitTexts } from '../../components/WeekGrid/fitTexts';
import { Words } from '../../components/Words';
import { useRoutes } from '../../navigation/routes';
import { classLoad, coursesOfClass, type Load, NO_CLASS } from '../../records/workload';
import { useOncePainted } from '../../stores';
import { inkOn } from '../../styles/contrast';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { COLUMN_WIDTH, coursesInRow, placesInSight, ROW_HEIGHT } from './allocation';
import { AllocationCell, contentOf } from './AllocationCell';

const HEADING_WIDTH = 96;
const HEADING_HEIGHT = 40;
const SUBJECT_BOX = { width: COLUMN_WIDTH - 6, height: HEADING_HEIGHT };
const SMALLEST_HEADING = 9;
/** The top bar, the headings and the key under the table take at least this much of the window. */
const FRAME_HEIGHT = 120;

const SubjectHeading = memo(({ subject: { name, color } }: { subject: Subject }): ReactElement => {
  const { size, lines } = fitTexts([{ text: name, size: 12 }], SUBJECT_BOX, SMALLEST_HEADING)[0]!;
  return (
    <View style={[styles.subject, { backgroundColor: color }]}>
      <Words
        bold
        centered
        numberOfLines={lines}
        allowFontScaling={false}
        style={{ color: inkOn(color), fontSize: size }}
      >
        {name}
      </Words>
    </View>
  );
});

const ClassHeading = memo(({ id, name, hours, limit }: Load & { id: string; name: string }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const style = [styles.schoolClass, { borderColor: useTheme().line.hairline }];
  const title = (
    <Words size="small" bold numberOfLines={2} allowFontScaling={false}>
      {name}
    </Words>
  );
  if (!id) return <View style={style}>{title}</View>;
  return (
    <Tappable onPress={() => navigation.navigate('Curriculum', { classId: id })} style={style}>
      {title}
      <Words size="hint" tone={hours > limit ? 'danger' : 'muted'} bold={hours > limit} allowFontScaling={false}>
        {t('common.hoursOf', { hours, limit })}
      </Words>
    </Tappable>
  );
});

type Props = { data: SchoolData; onPress: (classId: string, subjectId: string) => void };

/** Only what is in sight is drawn. The classes and the subjects stay at its edges as it scrolls. */
export const AllocationTable = ({ data, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const [firstRow, setFirstRow] = useState(0);
  const [firstColumn, setFirstColumn] = useState(0);
  const beyond = useOncePainted(2, 0);
  const classes =
    coursesOfClass(data, NO_CLASS).length === 0
      ? data.classes
      : [...data.classes, { id: NO_CLASS, name: t('course.noClass') }];
  const [left, subjects] = placesInSight(
    data.subjects,
    firstColumn,
    (window.width - HEADING_WIDTH) / COLUMN_WIDTH,
    beyond,
  );
  const [top, rows] = placesInSight(classes, firstRow, (window.height - FRAME_HEIGHT) / ROW_HEIGHT, beyond);
  const across = { width: data.subjects.length * COLUMN_WIDTH, paddingLeft: left * COLUMN_WIDTH };
  const down = { height: classes.length * ROW_HEIGHT, paddingTop: top * ROW_HEIGHT };

  const cellsOf = ({ id, name }: { id: string; name: string }): ReactElement[] => {
    const courses = coursesInRow(data, id);
    return subjects.map((subject) => (
      <AllocationCell
        key={subject.id}
        {...contentOf(data, courses.get(subject.id))}
        place={`${name}, ${subject.name}`}
        classId={id}
        subjectId={subject.id}
        {...{ onPress, t }}
      />
    ));
  };

  return (
    <View style={styles.fill}>
      <TwoWayScroller
        ref={null}
        width={across.width}
        height={down.height}
        leftWidth={HEADING_WIDTH}
        topHeight={HEADING_HEIGHT}
        corner={null}
        top={
          <View style={[styles.row, across]}>
            {subjects.map((subject) => (
              <SubjectHeading key={subject.id} subject={subject} />
            ))}
          </View>
        }
        left={
          <View style={down}>
            {rows.map(({ id, name }) => (
              <ClassHeading key={id} id={id} name={name} {...classLoad(data, id)} />
            ))}
          </View>
        }
        onScroll={({ x, y }) => {
          setFirstColumn(Math.floor(x / COLUMN_WIDTH));
          setFirstRow(Math.floor(y / ROW_HEIGHT));
        }}
      >
        <View style={[across, down]}>
          {rows.map((row) => (
            <View key={row.id} style={styles.row}>
              {cellsOf(row)}
            </View>
          ))}
        </View>
      </TwoWayScroller>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  subject: { width: COLUMN_WIDTH, height: HEADING_HEIGHT, justifyContent: 'center', paddingHorizontal: 2 },
  schoolClass: {
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 2,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
});
