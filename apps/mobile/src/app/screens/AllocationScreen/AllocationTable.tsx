import type { SchoolData, Subject } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tappable } from '../../components/Tappable';
import { fitTexts } from '../../components/WeekGrid/fitTexts';
import { Words } from '../../components/Words';
import { useRoutes } from '../../navigation/routes';
import { classLoad, coursesOfClass, NO_CLASS } from '../../records/workload';
import { inkOn } from '../../styles/contrast';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { COLUMN_WIDTH, coursesInRow, placesInSight, ROW_HEIGHT } from './allocation';
import { AllocationCell, contentOf } from './AllocationCell';

const HEADING_WIDTH = 96;
const HEADING_HEIGHT = 40;
const SUBJECT_BOX = { width: COLUMN_WIDTH - 6, height: HEADING_HEIGHT };
const SMALLEST_HEADING = 9;
/** The top bar, the headings and the key under the table take about this much of the window. */
const FRAME_HEIGHT = 130;

type RowProps = { data: SchoolData; id: string; name: string; row: number; t: TFunction };
type OnPress = (classId: string, subjectId: string) => void;

const SubjectHeading = ({ subject: { name, color }, column }: { subject: Subject; column: number }): ReactElement => {
  const { size, lines } = fitTexts([{ text: name, size: 12 }], SUBJECT_BOX, SMALLEST_HEADING)[0]!;
  return (
    <View style={[styles.subject, { left: column * COLUMN_WIDTH, backgroundColor: color }]}>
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
};

const ClassHeading = ({ data, id, name, row, t }: RowProps): ReactElement => {
  const navigation = useRoutes();
  const style = [styles.schoolClass, { top: row * ROW_HEIGHT, borderColor: useTheme().line.hairline }];
  const { hours, limit } = classLoad(data, id);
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
};

const Row = ({ data, id, name, row, t, columns, onPress }: RowProps & { columns: number[]; onPress: OnPress }) => {
  const courses = coursesInRow(data, id);
  return (
    <View style={[styles.row, { top: row * ROW_HEIGHT }]}>
      {columns.map((column) => {
        const subject = data.subjects[column]!;
        return (
          <AllocationCell
            key={subject.id}
            {...contentOf(data, courses.get(subject.id))}
            place={`${name}, ${subject.name}`}
            classId={id}
            subjectId={subject.id}
            {...{ column, onPress, t }}
          />
        );
      })}
    </View>
  );
};

/** Only what is in sight is drawn. The classes and the subjects stay at its edges as it scrolls. */
export const AllocationTable = ({ data, onPress }: { data: SchoolData; onPress: OnPress }): ReactElement => {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const headings = useRef<ScrollView>(null);
  const [firstRow, setFirstRow] = useState(0);
  const [firstColumn, setFirstColumn] = useState(0);
  const { subjects } = data;
  const classes =
    coursesOfClass(data, NO_CLASS).length === 0
      ? data.classes
      : [...data.classes, { id: NO_CLASS, name: t('course.noClass') }];
  const columns = placesInSight(firstColumn, window.width - HEADING_WIDTH, COLUMN_WIDTH, subjects.length);
  const rows = placesInSight(firstRow, window.height - FRAME_HEIGHT, ROW_HEIGHT, classes.length);
  const width = subjects.length * COLUMN_WIDTH;
  const height = classes.length * ROW_HEIGHT;
  const propsOf = (row: number): RowProps => ({ data, id: classes[row]!.id, name: classes[row]!.name, row, t });

  return (
    <>
      <View style={styles.headings}>
        <ScrollView ref={headings} horizontal scrollEnabled={false} showsHorizontalScrollIndicator={false}>
          <View style={{ width }}>
            {columns.map((column) => (
              <SubjectHeading key={column} subject={subjects[column]!} column={column} />
            ))}
          </View>
        </ScrollView>
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setFirstRow(Math.floor(nativeEvent.contentOffset.y / ROW_HEIGHT))}
        contentContainerStyle={styles.body}
      >
        <View style={{ width: HEADING_WIDTH, height }}>
          {rows.map((row) => (
            <ClassHeading key={row} {...propsOf(row)} />
          ))}
        </View>
        <ScrollView
          horizontal
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            headings.current?.scrollTo({ x: contentOffset.x, animated: false });
            setFirstColumn(Math.floor(contentOffset.x / COLUMN_WIDTH));
          }}
        >
          <View style={{ width, height }}>
            {rows.map((row) => (
              <Row key={row} {...propsOf(row)} columns={columns} onPress={onPress} />
            ))}
          </View>
        </ScrollView>
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  headings: { height: HEADING_HEIGHT, marginLeft: HEADING_WIDTH },
  subject: {
    position: 'absolute',
    width: COLUMN_WIDTH,
    height: HEADING_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  body: { flexDirection: 'row' },
  schoolClass: {
    position: 'absolute',
    width: HEADING_WIDTH,
    height: ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 2,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT },
});
