// The *Pattern values are date-fns format patterns.
export const TIME_MESSAGES = {
  en: {
    clock12Pattern: 'h:mm a',
    clock24Pattern: 'HH:mm',
    lockScreenClock12Pattern: 'h:mm',
    shortDatePattern: 'MMM d',
    longDatePattern: 'EEEE, MMMM d',
    dayHeading: { today: 'Today', yesterday: 'Yesterday', tomorrow: 'Tomorrow' },
    timestamp: {
      today: (time) => time,
      yesterday: (time) => `yesterday ${time}`,
      tomorrow: (time) => `tomorrow ${time}`,
      otherDay: (time, date) => `${date}, ${time}`,
    },
    phrase: {
      today: (time) => `at ${time}`,
      yesterday: (time) => `yesterday at ${time}`,
      tomorrow: (time) => `tomorrow at ${time}`,
      otherDay: (time, date) => `on ${date} at ${time}`,
    },
    standalone: {
      today: (time) => `Today at ${time}`,
      yesterday: (time) => `Yesterday at ${time}`,
      tomorrow: (time) => `Tomorrow at ${time}`,
      otherDay: (time, date) => `${date} at ${time}`,
    },
  },
  ko: {
    clock12Pattern: 'a h:mm',
    clock24Pattern: 'HH:mm',
    lockScreenClock12Pattern: 'h:mm',
    shortDatePattern: 'M월 d일',
    longDatePattern: 'M월 d일 EEEE',
    dayHeading: { today: '오늘', yesterday: '어제', tomorrow: '내일' },
    timestamp: {
      today: (time) => time,
      yesterday: (time) => `어제 ${time}`,
      tomorrow: (time) => `내일 ${time}`,
      otherDay: (time, date) => `${date} ${time}`,
    },
    phrase: {
      today: (time) => `${time}에`,
      yesterday: (time) => `어제 ${time}에`,
      tomorrow: (time) => `내일 ${time}에`,
      otherDay: (time, date) => `${date} ${time}에`,
    },
    standalone: {
      today: (time) => `오늘 ${time}`,
      yesterday: (time) => `어제 ${time}`,
      tomorrow: (time) => `내일 ${time}`,
      otherDay: (time, date) => `${date} ${time}`,
    },
  },
};
