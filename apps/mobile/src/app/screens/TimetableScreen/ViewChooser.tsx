import { daysInOrder, type HolderType, LIST_OF } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { NameStepper } from '../../components/NameStepper';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { useTheme } from '../../styles/theme';
import { shortDayName } from '../../translations/days';
import { useTranslation } from '../../translations/useTranslation';
import { useEditor, useEditorState } from './editorContext';
import { useShownDay } from './useShownDay';
import { useTrouble } from './useTroubles';

const TYPES: HolderType[] = ['class', 'teacher', 'room'];

const RecordStepper = (): ReactElement | null => {
  const { t } = useTranslation();
  const { show, open } = useEditor();
  const type = useEditorState((state) => state.type);
  const records: readonly { id: string; name: string }[] = useEditorState(({ data }) => data[LIST_OF[type]]);
  const place = useEditorState(({ view }) => records.findIndex(({ id }) => id === view?.id));
  const record = records[place];
  const trouble = useTrouble(record?.id ?? '');
  if (!record) return null;
  return (
    <NameStepper
      items={records}
      place={place}
      name={record.name}
      label={t(`timetable.chosen.${type}`, { name: record.name })}
      trouble={trouble}
      onStep={({ id }) => show({ type, id })}
      onPress={() => open({ name: 'choose' })}
    />
  );
};

const DayTabs = (): ReactElement | null => {
  const { t } = useTranslation();
  const { showDay } = useEditor();
  const week = useEditorState(({ data }) => data.school);
  const day = useShownDay();
  if (day === null) return null;
  const tabs = daysInOrder(week).map((each) => ({ value: String(each), label: shortDayName(t, each) }));
  return <UnderlinedTabs tabs={tabs} value={String(day)} onChange={(value) => showDay(Number(value))} />;
};

export const ViewChooser = (): ReactElement => {
  const { t } = useTranslation();
  const { show, showWholeSchool } = useEditor();
  const type = useEditorState((state) => state.type);
  const isWholeSchool = useEditorState((state) => state.isWholeSchool);
  const borderColor = useTheme().line.hairline;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.tabs}>
          <UnderlinedTabs
            tabs={TYPES.map((value) => ({ value, label: t(`timetable.tabs.${value}`) }))}
            value={type}
            onChange={(next) => show({ type: next })}
          />
        </View>
        <ActionButton
          kind="bare"
          icon={isWholeSchool ? 'week' : 'timetable'}
          label={t(isWholeSchool ? 'wholeSchool.oneWeek' : 'wholeSchool.title')}
          onPress={() => showWholeSchool(!isWholeSchool)}
          style={[styles.scope, { borderColor }]}
        />
      </View>
      {isWholeSchool ? <DayTabs /> : <RecordStepper />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tabs: { flex: 1, justifyContent: 'flex-end' },
  scope: { minWidth: 146, maxWidth: '45%', borderRadius: 0, borderBottomWidth: 2 },
});
