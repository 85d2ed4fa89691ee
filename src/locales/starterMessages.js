// Names offered in the empty checklist, and drawn in the guide and the widget gallery.
export const STARTER_MESSAGES = {
  en: {
    itemNames: ['Front door', 'Gas', 'Lights', 'Windows', 'Keys'],
    oneTimeItemName: 'Parcel',
    counterName: 'Water',
  },
  ko: {
    itemNames: ['현관문', '가스', '전등', '창문', '열쇠'],
    oneTimeItemName: '택배',
    counterName: '물',
  },
};
