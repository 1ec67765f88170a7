export type Menu = 'date' | 'filter' | 'customer' | 'options';

/** What the toolbar and the keys can ask for. Those that write are there only when allowed. */
export interface Commands {
  open: (menu: Menu) => void;
  addVisit?: () => void;
  findTime?: () => void;
  moveDay?: () => void;
  undo?: () => void;
}
