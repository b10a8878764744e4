import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../../src/geo/types';
import {createCoverageTest} from '../../../src/tiles/offlineStatus';
import type {TilePack} from '../../../src/tiles/pack';
import {Banner} from '../../common/Banner';

interface Props {
  /** Each pack is complete or absent, and at least one is present. */
  claimPack?: TilePack;
  routePack?: TilePack;
  position: LatLng | null;
}

export function ReadinessBanner({claimPack, routePack, position}: Props) {
  const {t} = useTranslation();
  const coverageTests = useMemo(
    () =>
      [claimPack, routePack].flatMap(pack =>
        pack ? createCoverageTest(pack) : [],
      ),
    [claimPack, routePack],
  );
  if (!claimPack || !routePack) {
    return (
      <Banner
        tone="warning"
        message={t(
          `download.readiness.${claimPack ? 'claimOnly' : 'routeOnly'}`,
        )}
      />
    );
  }
  return position && !coverageTests.some(isCovered => isCovered(position)) ? (
    <Banner tone="warning" message={t('download.readiness.offRoute')} />
  ) : (
    <Banner tone="success" message={t('download.readiness.ready')} />
  );
}
