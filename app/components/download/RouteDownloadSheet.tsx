import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectClaim} from '../../../src/redux/claimsSlice';
import {Banner} from '../../common/Banner';
import {Sheet} from '../../common/Sheet';
import {useServices} from '../../providers/ServicesContext';
import {useAppSelector} from '../../providers/storeHooks';
import {ClaimDownloadSheet} from './ClaimDownloadSheet';

interface Props {
  /** Null closes the sheet. */
  claimId: string | null;
  onClose: () => void;
}

export function RouteDownloadSheet({claimId, onClose}: Props) {
  const {t} = useTranslation();
  const {imagery} = useServices();
  // Outlives `claimId`, so that the content stays during the closing animation.
  const [shownClaimId, setShownClaimId] = useState(claimId);
  if (claimId !== null && claimId !== shownClaimId) {
    setShownClaimId(claimId);
  }
  const claim = useAppSelector(state =>
    shownClaimId === null ? undefined : selectClaim(state, shownClaimId),
  );

  if (!claim) {
    return null;
  }
  const sheetProps = {
    title: t('claim.download'),
    isVisible: claimId !== null,
    onClose,
    onHidden: () => setShownClaimId(null),
  };
  return imagery ? (
    <ClaimDownloadSheet
      key={claim.id}
      claim={claim}
      providerMaxZoom={imagery.maxZoom}
      {...sheetProps}
    />
  ) : (
    <Sheet {...sheetProps}>
      <Banner tone="warning" message={t('download.noImagery')} />
    </Sheet>
  );
}
