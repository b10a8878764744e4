import {useTranslation} from 'react-i18next';
import type {Warning} from '../../src/coordinates';
import {describeWarning} from './describeWarning';
import {useFormatters} from './useFormatters';

export function useDescribeWarning(): (warning: Warning) => string {
  const {t} = useTranslation();
  const formatters = useFormatters();
  return warning =>
    describeWarning(warning, {
      ...formatters,
      t: (key, replace) => t(key, {replace}),
    });
}
