import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Claim} from '../../../src/claims/claim';
import {updateClaim} from '../../../src/redux/claimThunks';
import {Banner} from '../../common/Banner';
import {Button} from '../../common/Button';
import {ClaimNameField, isValidClaimName} from '../../common/ClaimNameField';
import {Sheet} from '../../common/Sheet';
import {useAsyncAction} from '../../common/useAsyncAction';
import {useAppDispatch} from '../../providers/storeHooks';

interface Props {
  claim: Claim;
  isVisible: boolean;
  onClose: () => void;
}

export function RenameSheet({claim, isVisible, onClose}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? claim.name;
  const rename = useAsyncAction(async () => {
    await dispatch(updateClaim(claim.id, {name}));
    setTypedName(null);
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('claim.rename')}
      onClose={onClose}
      onHidden={rename.clearFailure}
      footer={
        <>
          {rename.hasFailed && (
            <Banner tone="danger" message={t('common.saveFailed')} />
          )}
          <Button
            label={t('common.save')}
            isDisabled={!isValidClaimName(name)}
            isBusy={rename.isRunning}
            onPress={rename.run}
          />
        </>
      }>
      <ClaimNameField wasSubmitted name={name} onChange={setTypedName} />
    </Sheet>
  );
}
