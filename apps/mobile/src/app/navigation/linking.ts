import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { linkTokenOf } from '@school-timetable/api';

import { useLinkNews } from './openedLink';

/** A magic link is the only address that leads into the app. A browser's address stays `/`, with no token left in it. */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['schooltimetable://'],
  getPathFromState: () => '/',
  getStateFromPath: (path) => {
    const token = linkTokenOf(path);
    if (token) useLinkNews.setState({ token });
    return undefined;
  },
};
