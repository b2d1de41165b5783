type Fields = Record<string, string | number | boolean | readonly (string | number)[]>;

/** A field that holds a list is repeated. */
const tags = (fields: Fields): string =>
  Object.entries(fields)
    .flatMap(([name, values]) => [values].flat().map((value) => `<${name}>${value}</${name}>\n`))
    .join('');

export const rule = (kind: string, fields: Fields = {}): string =>
  tags({ [`Constraint${kind}`]: tags({ Weight_Percentage: 100, ...fields }) });

/** From times such as "Mon 1". `prefix` is that of the Day and Hour tags. */
export const times = (cells: readonly string[], prefix = ''): string[] =>
  cells.map((cell) => tags({ [`${prefix}Day`]: cell.split(' ')[0]!, [`${prefix}Hour`]: cell.split(' ')[1]! }));

export type FetActivity = Fields & { Subject: string; Teacher?: string | string[]; Students?: string | string[] };

export type FetSchool = {
  version?: string;
  mode?: string;
  days?: readonly string[];
  hours?: readonly string[];
  /** Each year's groups, and each group's subgroups. */
  years?: Record<string, Record<string, readonly string[]>>;
  rooms?: readonly string[];
  /** Their ids count from 1. Teachers and subjects are listed from them. */
  activities: readonly FetActivity[];
  rules?: readonly string[];
};

const named = (names: Iterable<string>): string[] => [...new Set(names)].map((Name) => tags({ Name }));

/** A made-up file in FET's format. */
export const fetFile = (school: FetSchool): string => {
  const { version = '6.8.5', mode = 'Official', activities, rules = [], rooms = [] } = school;
  const {
    days = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
    hours = ['1', '2', '3', '4'],
    years = { 7: { '7A': [], '7B': [] } },
  } = school;
  const yearTags = Object.entries(years).map(([Name, groups]) =>
    tags({ Name, Group: Object.entries(groups).map(([Name, parts]) => tags({ Name, Subgroup: named(parts) })) }),
  );
  const isOfSpace = (text: string): boolean => /^<\w*Room/.test(text);
  return `<?xml version="1.0" encoding="UTF-8"?>\n<fet version="${version}">\n${tags({
    Mode: mode,
    Institution_Name: 'Hill &amp; Dale',
    Days_List: tags({ Number_of_Days: days.length, Day: named(days) }),
    Hours_List: tags({ Number_of_Hours: hours.length, Hour: named(hours) }),
    Subjects_List: tags({ Subject: named(activities.map(({ Subject }) => Subject)) }),
    Teachers_List: tags({ Teacher: named(activities.flatMap(({ Teacher = [] }) => Teacher)) }),
    Students_List: tags({ Year: yearTags }),
    Activities_List: tags({
      Activity: activities.map((each, i) => tags({ Duration: 1, Id: i + 1, Active: true, ...each })),
    }),
    Rooms_List: tags({ Room: named(rooms) }),
    Time_Constraints_List: rule('BasicCompulsoryTime') + rules.filter((each) => !isOfSpace(each)).join(''),
    Space_Constraints_List: rule('BasicCompulsorySpace') + rules.filter(isOfSpace).join(''),
  })}</fet>\n`;
};
