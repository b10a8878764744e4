import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {selectClaim} from '../../../src/redux/claimsSlice';
import {useLayoutSize} from '../../common/useLayoutSize';
import type {TabScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../providers/storeHooks';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/theme';
import {MapWorkspace} from './MapWorkspace';

export function MapScreen({route, navigation}: TabScreenProps<'Map'>) {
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
    <SafeAreaView edges={['top']} style={layout.fill}>
      <View testID="main-map" onLayout={onLayout} style={styles.map}>
        {size && (
          <MapWorkspace
            size={size}
            claimToShow={claimToShow}
            onClaimShown={clearClaimParam}
          />
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground},
});
