import { nameDate, type DateStyle, type Weekday } from '@junk-journal/rules';
import { getCalendars, getLocales } from 'expo-localization';
import { getWeekStartByLocale } from 'weekstart';

export const locale = getLocales()[0].languageTag;

// Phones count the user's own choice from 1, for Sunday. Browsers give none.
const { firstWeekday } = getCalendars()[0];
export const weekStart = (firstWeekday ? firstWeekday - 1 : getWeekStartByLocale(locale)) as Weekday;

/** A `YYYY-MM-DD` date as this user writes it. */
export const formatDate = (date: string, style: DateStyle = 'date'): string => nameDate(date, style, locale);
