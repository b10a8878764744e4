import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectPackCount,
  selectTileRevision,
} from '../../../src/redux/packsSlice';
import {clearTiles, measureTileBytes} from '../../../src/redux/packStorage';
import {ConfirmSheet} from '../../common/ConfirmSheet';
import {ListRow} from '../../common/ListRow';
import {Section} from '../../common/Section';
import {useFormatters} from '../../common/useFormatters';
import {useAppDispatch, useAppSelector} from '../../providers/storeHooks';

type StoredBytes = number | 'measuring' | 'unknown';

function useStoredBytes(): StoredBytes {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const tileRevision = useAppSelector(selectTileRevision);
  const [storedBytes, setStoredBytes] = useState<StoredBytes>('measuring');

  useEffect(() => {
    let isCurrent = true;
    if (isFocused) {
      dispatch(measureTileBytes()).then(
        bytes => isCurrent && setStoredBytes(bytes),
        () => isCurrent && setStoredBytes('unknown'),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isFocused, tileRevision]);

  return storedBytes;
}

export function TileStorageSection() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatBytes} = useFormatters();
  const storedBytes = useStoredBytes();
  const packCount = useAppSelector(selectPackCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Section title={t('download.storage.title')}>
        <ListRow
          icon="server-outline"
          title={t('download.storage.used')}
          detail={
            typeof storedBytes === 'number'
              ? formatBytes(storedBytes)
              : t(`download.storage.${storedBytes}`)
          }
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('download.storage.clear')}
          isDisabled={storedBytes === 0 && packCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      </Section>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('download.storage.clearTitle')}
        message={t('download.storage.clearMessage')}
        confirmLabel={t('download.storage.clear')}
        onConfirm={() => dispatch(clearTiles())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
