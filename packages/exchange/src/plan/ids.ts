import type { IdOf, IdType } from '@school-timetable/timetable';

/** Gives a record that is added its id. It is told the one that the record has in the file. */
export type NewId = IdOf;

/** From the file's ids to the school's. An id that was not matched gets a new one when it is first asked for. */
export type Ids = {
  of: IdOf;
  match: (type: IdType, inFile: string, id: string) => void;
};

export const createIds = (newId: NewId): Ids => {
  const known = new Map<string, string>();
  const match: Ids['match'] = (type, inFile, id) => known.set(`${type} ${inFile}`, id);
  return {
    match,
    of: (type, inFile) => {
      const id = known.get(`${type} ${inFile}`) ?? newId(type, inFile);
      match(type, inFile, id);
      return id;
    },
  };
};
