import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {selectClaim} from '../../../src/redux/claimsSlice';
import {useLayoutSize} from '../../common/useLayoutSize';
import type {TabScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../providers/storeHooks';
import {colors} from '../../styles/theme';
import {MapWorkspace} from './MapWorkspace';

export function MapScreen({route, navigation}: TabScreenProps<'Map'>) {
  const isFocused = useIsFocused();
  const {size, onLayout} = useLayoutSize();
  const claimId = route.params?.claimId;
  const claimToShow = useAppSelector(state =>
    claimId ? selectClaim(state, claimId) : undefined,
  );
  const clearClaimParam = useCallback(
    () => navigation.setParams({claimId: undefined}),
    [navigation],
  );

  return (
    <View testID="main-map" onLayout={onLayout} style={styles.map}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {size && (
        <MapWorkspace
          size={size}
          claimToShow={claimToShow}
          onClaimShown={clearClaimParam}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground},
});
