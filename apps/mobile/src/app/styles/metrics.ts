/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;
/** The side margin of pages, sheets and the drawer. */
export const MARGIN = 20;
export const CORNER = 3;
/** Pages and sheets stop growing here, on tablets and in wide browsers. */
export const READABLE_WIDTH = 680;
/** On a wide screen: the menu that stays open, and a sheet as a side panel. */
export const MENU_WIDTH = 220;
export const PANEL_WIDTH = 400;
/** How sheets and questions appear. */
export const ENTRANCE = {
  ms: 160,
  offsets: { bottom: { x: 0, y: 80 }, side: { x: 60, y: 0 }, middle: { x: 0, y: 0 } },
};
