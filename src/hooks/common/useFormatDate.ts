import { type DateStyle, formatDate } from '@cavalletto/domain/common/formatDate';
import { useLocale } from '../../contexts/LocaleContext';

export type FormatDate = (time: number, style: DateStyle) => string;

export function useFormatDate(): FormatDate {
  const locale = useLocale();
  return (time, style) => formatDate(time, style, locale);
}
