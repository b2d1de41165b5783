/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
/** The side margin of pages, sheets and the drawer. */
export const MARGIN = 20;
export const CORNER = 3;
/** Sheets, dialogs and forms stop growing here, on tablets and in wide browsers. */
export const READABLE_WIDTH = 560;
