export const ICON_RULES = [
  { iconKey: 'window', keywords: ['window', '창문'] },
  { iconKey: 'door', keywords: ['door', '현관', '문'] },
  { iconKey: 'flame', keywords: ['gas', '가스'] },
  { iconKey: 'snowflake', keywords: ['aircon', '에어컨'] },
  { iconKey: 'bulb', keywords: ['light', '전등', '불'] },
];
