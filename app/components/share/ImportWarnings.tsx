import {useTranslation} from 'react-i18next';
import type {Warning} from '../../../src/coordinates';
import {Banner} from '../../common/Banner';
import {useDescribeWarning} from '../../common/useDescribeWarning';

const MAX_VISIBLE_WARNINGS = 5;

export function ImportWarnings({warnings}: {warnings: Warning[]}) {
  const {t} = useTranslation();
  const describeWarning = useDescribeWarning();
  const hiddenCount = warnings.length - MAX_VISIBLE_WARNINGS;

  return (
    <>
      {warnings.slice(0, MAX_VISIBLE_WARNINGS).map((warning, index) => (
        <Banner key={index} tone="warning" message={describeWarning(warning)} />
      ))}
      {hiddenCount > 0 && (
        <Banner
          tone="warning"
          message={t('share.import.moreWarnings', {count: hiddenCount})}
        />
      )}
    </>
  );
}
