import type {Claim} from '../../../src/claims/claim';
import {selectCurrentPacks} from '../../../src/redux/packsSlice';
import {getOfflineStatus} from '../../../src/tiles/offlineStatus';
import {isPackUnfinished} from '../../../src/tiles/pack';
import {summarizePacks} from '../../../src/tiles/packSummary';
import {AppText} from '../../common/AppText';
import {Sheet} from '../../common/Sheet';
import {useAppSelector} from '../../providers/storeHooks';
import {ClaimPackRow} from './ClaimPackRow';
import {DownloadStatus} from './DownloadStatus';
import {OriginBanner} from './OriginBanner';
import {PackActions} from './PackActions';
import {ReadinessBanner} from './ReadinessBanner';
import {RoutePackRow} from './RoutePackRow';
import {RouteStartActions} from './RouteStartActions';
import {RouteStepBanner} from './RouteStepBanner';
import {usePackRepair} from './usePackRepair';
import {useRouteDownload} from './useRouteDownload';
import {useRouteOrigin} from './useRouteOrigin';

interface Props {
  claim: Claim;
  providerMaxZoom: number;
  title: string;
  isVisible: boolean;
  onClose: () => void;
  onHidden: () => void;
}

export function ClaimDownloadSheet({
  claim,
  providerMaxZoom,
  ...sheetProps
}: Props) {
  const packs = useAppSelector(state => selectCurrentPacks(state, claim.id));
  const claimPack = packs.find(pack => pack.kind === 'claim');
  const routePack = packs.find(pack => pack.kind === 'route');
  const summary = summarizePacks(packs);
  const isUnfinished = packs.some(isPackUnfinished);
  const isReady = getOfflineStatus(packs) === 'ready';

  const repair = usePackRepair(packs, sheetProps.isVisible);
  const origin = useRouteOrigin(sheetProps.isVisible && !isUnfinished);
  const download = useRouteDownload(claim, sheetProps.isVisible);

  const actions = isUnfinished ? (
    <PackActions packs={packs} />
  ) : (
    <RouteStartActions
      download={download}
      origin={origin.position}
      hasClaimPack={claimPack !== undefined}
      isReady={isReady}
    />
  );

  return (
    <Sheet
      {...sheetProps}
      footer={actions}
      footerStep={`${summary.phase}:${download.step}`}>
      <AppText variant="heading" numberOfLines={2}>
        {claim.name}
      </AppText>
      <DownloadStatus summary={summary} repair={repair} />
      {summary.phase === 'complete' && !repair.isChecking && (
        <ReadinessBanner
          claimPack={claimPack}
          routePack={routePack}
          position={origin.position}
        />
      )}
      <RouteStepBanner step={download.step} />
      {!isUnfinished && !origin.position && <OriginBanner {...origin} />}
      <ClaimPackRow
        claim={claim}
        pack={claimPack}
        providerMaxZoom={providerMaxZoom}
      />
      <RoutePackRow pack={routePack} />
    </Sheet>
  );
}
