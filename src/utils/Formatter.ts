import dayjs from 'dayjs';
import 'dayjs/locale/it';
import type { TFunction } from 'i18next';

import { BYTES_PER_MEGABYTE } from '../config/limits';
import type { Language } from '../types/domain';

const SQUARE_METERS_PER_HECTARE = 10_000;
export const METERS_PER_KILOMETER = 1000;
const MEGABYTES_PER_GIGABYTE = 1000;
const MAX_FRACTION_DIGITS = 10;
const COORDINATE_FRACTION_DIGITS = 5;

/** Writes numbers, measurements and dates as the reader of `language` expects them. No line breaks before a unit. */
export class Formatter {
  constructor(
    readonly language: Language,
    private readonly t: TFunction,
  ) {}

  /** Writes all significant decimals, or exactly `fractionDigits` of them. */
  formatNumber(value: number, fractionDigits?: number): string {
    return value.toLocaleString(this.language, {
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? MAX_FRACTION_DIGITS,
    });
  }

  /** Writes metres, with one decimal below 100 m, and kilometres from 1,000 m. */
  formatLength(meters: number): string {
    if (Math.round(meters) >= METERS_PER_KILOMETER)
      return `${this.formatNumber(meters / METERS_PER_KILOMETER, 2)}\u00A0km`;
    const roundedMeters = meters < 100 ? Math.round(meters * 10) / 10 : Math.round(meters);
    return `${this.formatNumber(roundedMeters)}\u00A0m`;
  }

  /** Rounds to whole square metres before choosing the unit, so that 9,999.9 m² reads as 1.00 ha. */
  formatArea(squareMeters: number): string {
    const rounded = Math.round(squareMeters);
    if (rounded < SQUARE_METERS_PER_HECTARE) return `${this.formatNumber(rounded)}\u00A0m²`;
    return `${this.formatNumber(rounded / SQUARE_METERS_PER_HECTARE, 2)}\u00A0ha`;
  }

  /** Writes megabytes or gigabytes. Anything above zero is at least 0.1 MB. */
  formatBytes(bytes: number): string {
    const megabytes = Math.ceil((10 * bytes) / BYTES_PER_MEGABYTE) / 10;
    const [value, unit] =
      Math.round(megabytes) < MEGABYTES_PER_GIGABYTE ? [megabytes, 'MB'] : [megabytes / MEGABYTES_PER_GIGABYTE, 'GB'];
    return `${this.formatNumber(value < 10 ? Math.round(value * 10) / 10 : Math.round(value))}\u00A0${unit}`;
  }

  /** Writes latitude, then longitude, with a decimal point in every language, as maps and GPS receivers do. */
  formatCoordinates(longitude: number, latitude: number): string {
    return `${latitude.toFixed(COORDINATE_FRACTION_DIGITS)}, ${longitude.toFixed(COORDINATE_FRACTION_DIGITS)}`;
  }

  /** Writes a `YYYY-MM-DD` date, or the local date of an ISO timestamp, as "10 Jan 2027". */
  formatDate(date: string): string {
    return dayjs(date).locale(this.language).format('D MMM YYYY');
  }

  /** Writes an ISO timestamp to continue a sentence: "today at 08:12", "on 3 Jan 2027 at 17:40". */
  formatDateTime(timestamp: string): string {
    const moment = dayjs(timestamp);
    const time = moment.format('HH:mm');
    if (moment.isSame(dayjs(), 'day')) return this.t('common.todayAt', { time });
    if (moment.isSame(dayjs().subtract(1, 'day'), 'day')) return this.t('common.yesterdayAt', { time });
    return this.t('common.dateAt', { date: this.formatDate(timestamp), time });
  }
}
