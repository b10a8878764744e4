import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Claim} from '../../../src/claims/claim';
import type {TilePack} from '../../../src/tiles/pack';
import {getDetailZoom, planClaimPack} from '../../../src/tiles/planPacks';
import {Banner} from '../../common/Banner';
import {ListRow} from '../../common/ListRow';
import {usePackFormatter} from './usePackFormatter';

interface Props {
  claim: Claim;
  pack?: TilePack;
  providerMaxZoom: number;
}

export function ClaimPackRow({claim, pack, providerMaxZoom}: Props) {
  const {t} = useTranslation();
  const plan = useMemo(
    () => planClaimPack(claim, providerMaxZoom),
    [claim, providerMaxZoom],
  );
  const formatPack = usePackFormatter();
  return (
    <>
      <ListRow
        icon="scan-outline"
        title={t('download.claim.title')}
        detail={formatPack(pack ?? plan)}
      />
      {plan.maxZoom < getDetailZoom(providerMaxZoom) && (
        <Banner
          tone="neutral"
          message={t('download.claim.zoomLowered', {zoom: plan.maxZoom})}
        />
      )}
    </>
  );
}
