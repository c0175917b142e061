import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { enGB } from 'date-fns/locale/en-GB'
import { fr } from 'date-fns/locale/fr'
import type { i18n as I18n } from 'i18next'

function formatInLanguage(
  { language }: I18n,
  date: Date,
  pattern: string
): string {
  return format(date, pattern, { locale: language === 'fr' ? fr : enGB })
}

/** "5 Jan 2027, 14:03". */
export function formatFullDate(i18n: I18n, date: Date): string {
  return formatInLanguage(i18n, date, 'd MMM yyyy, HH:mm')
}

/** "Today, 06:12", "Yesterday, 19:40", "5 Jan, 14:03", or the full date in another year. */
export function formatRecentDate(i18n: I18n, date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date)
  if (dayCount === 0 || dayCount === 1) {
    return i18n.t(dayCount === 0 ? 'format.today' : 'format.yesterday', {
      time: format(date, 'HH:mm'),
    })
  }
  return date.getFullYear() === now.getFullYear()
    ? formatInLanguage(i18n, date, 'd MMM, HH:mm')
    : formatFullDate(i18n, date)
}
