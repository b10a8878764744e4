import {useTranslation} from 'react-i18next';
import {groupBy} from '../../../src/util/collections';
import {selectIndexedFiles} from '../../../src/redux/syncSlice';
import {Banner} from '../../common/Banner';
import {useAppSelector} from '../../providers/storeHooks';
import {formatNameList} from './formatNameList';

export function SkippedFiles() {
  const {t} = useTranslation();
  const indexedFiles = useAppSelector(selectIndexedFiles);

  return [...groupBy(indexedFiles, file => file.skipReason)].map(
    ([skipReason, files]) =>
      skipReason && (
        <Banner
          key={skipReason}
          tone={skipReason === 'foreign' ? 'neutral' : 'warning'}
          message={[
            t(`sync.skipped.${skipReason}`, {count: files.length}),
            formatNameList(files),
          ].join('\n')}
        />
      ),
  );
}
