import type { ReactElement, ReactNode } from 'react';

import { AllocationScreen } from '../screens/AllocationScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { CurriculumScreen } from '../screens/CurriculumScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GenerateScreen } from '../screens/GenerateScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { RecordsScreen } from '../screens/RecordsScreen';
import { SchoolsScreen } from '../screens/SchoolsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { LinkPrompts } from '../screens/SignInScreen/LinkPrompts';
import { TeacherScreen } from '../screens/TeacherScreen';
import { TimetableScreen } from '../screens/TimetableScreen';
import { VersionsScreen } from '../screens/VersionsScreen';
import { useOpenSchoolId, useSession } from '../stores';
import { InSchool } from './InSchool';
import { ScreenState } from './ScreenState';
import { Stack } from './Stack';

type Layout = (props: { children: ReactNode }) => ReactElement;

const inSchool: Layout = ({ children }) => <InSchool>{children}</InSchool>;

/** For the screens that edit the school, which often lie under each other. */
const editingSchool: Layout = ({ children }) => (
  <InSchool>
    <ScreenState>{children}</ScreenState>
  </InSchool>
);

export const ScreenStack = (): ReactElement => {
  const accountId = useSession()?.id;
  const hasOpenSchool = !!useOpenSchoolId();
  return (
    <Stack.Navigator
      initialRouteName={accountId && hasOpenSchool ? 'Dashboard' : undefined}
      screenOptions={{ headerShown: false }}
      layout={({ children }) => (
        <>
          {children}
          {accountId && <LinkPrompts key={accountId} />}
        </>
      )}
    >
      {accountId ? (
        <Stack.Group navigationKey={accountId}>
          <Stack.Screen name="Schools" component={SchoolsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Group screenLayout={editingSchool}>
            <Stack.Screen name="Dashboard" component={DashboardScreen} />
            <Stack.Screen name="Records" component={RecordsScreen} />
            <Stack.Screen name="Teacher" component={TeacherScreen} />
            <Stack.Screen name="Curriculum" component={CurriculumScreen} />
            <Stack.Screen name="Allocation" component={AllocationScreen} />

            <Stack.Screen name="Setup" component={SetupScreen} />
          </Stack.Group>
          <Stack.Group screenLayout={inSchool}>
            <Stack.Screen name="Generate" component={GenerateScreen} />
            <Stack.Screen name="Timetable" component={TimetableScreen} />
            <Stack.Screen name="Versions" component={VersionsScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
          </Stack.Group>
        </Stack.Group>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
};
