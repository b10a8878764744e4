import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {selectClaims} from '../../../src/redux/claimsSlice';
import {createTextSearch} from '../../../src/util/textSearch';
import {AppText} from '../../common/AppText';
import {Button} from '../../common/Button';
import {EmptyState} from '../../common/EmptyState';
import {IconButton} from '../../common/IconButton';
import {Screen} from '../../common/Screen';
import {SearchField} from '../../common/SearchField';
import type {TabScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';
import {RouteDownloadSheet} from '../download/RouteDownloadSheet';
import {ClaimCard} from './ClaimCard';
import {MarkersNotices, selectHasNotices} from './MarkersNotices';

export function MarkersScreen({navigation}: TabScreenProps<'Markers'>) {
  const {t} = useTranslation();
  const claims = useAppSelector(selectClaims);
  const hasNotices = useAppSelector(selectHasNotices);
  const [query, setQuery] = useState('');
  const [downloadClaimId, setDownloadClaimId] = useState<string | null>(null);
  const searchClaims = useMemo(
    () => createTextSearch(claims, claim => claim.name),
    [claims],
  );
  const matches = useMemo(() => searchClaims(query), [searchClaims, query]);
  const openClaim = useCallback(
    (claimId: string) => navigation.navigate('ClaimDetail', {claimId}),
    [navigation],
  );
  const openScanner = () => navigation.navigate('ScanQr');

  const emptyState =
    claims.length === 0 ? (
      <EmptyState
        icon="location-outline"
        title={t('markers.emptyTitle')}
        message={t('markers.emptyMessage')}>
        <Button
          icon="camera-outline"
          label={t('markers.capture')}
          onPress={() => navigation.navigate('Capture')}
        />
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={t('markers.scanFromColleague')}
          onPress={openScanner}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search"
        title={t('markers.noMatchTitle')}
        message={t('markers.noMatchMessage')}
      />
    );

  return (
    <Screen
      isTab
      title={t('common.tabs.Markers')}
      headerActions={
        <IconButton
          icon="qr-code-outline"
          label={t('markers.scan')}
          onPress={openScanner}
        />
      }>
      {claims.length > 0 && (
        <View style={styles.toolbar}>
          <SearchField
            label={t('markers.search')}
            query={query}
            onChange={setQuery}
          />
        </View>
      )}
      <FlatList
        data={matches}
        // Keyed by index, so that a search updates the cards instead of remounting them.
        keyExtractor={(_claim, index) => String(index)}
        renderItem={({item}) => (
          <ClaimCard
            claim={item}
            onOpen={openClaim}
            onDownload={setDownloadClaimId}
          />
        )}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={layout.scrollContent}
        ListHeaderComponent={hasNotices ? <MarkersNotices /> : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          matches.length > 0 ? (
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.hint}>
              {t('markers.longPressHint')}
            </AppText>
          ) : null
        }
      />
      <RouteDownloadSheet
        claimId={downloadClaimId}
        onClose={() => setDownloadClaimId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  hint: {textAlign: 'center'},
});
