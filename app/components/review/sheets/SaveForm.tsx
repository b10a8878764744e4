import {useTranslation} from 'react-i18next';
import {claimKindSchema} from '../../../../src/claims/point';
import type {ClaimKind} from '../../../../src/claims/point';
import type {Draft} from '../../../../src/capture/draft';
import {AppText} from '../../../common/AppText';
import {ClaimNameField} from '../../../common/ClaimNameField';
import {SegmentedControl} from '../../../common/SegmentedControl';
import {useEditDraft} from '../useEditDraft';

interface Props {
  draft: Draft;
  kind: ClaimKind;
  wasSubmitted: boolean;
}

export function SaveForm({draft, kind, wasSubmitted}: Props) {
  const {t} = useTranslation();
  const editDraft = useEditDraft(draft.id);
  return (
    <>
      <ClaimNameField
        name={draft.name}
        onChange={name => editDraft(() => ({name}))}
        wasSubmitted={wasSubmitted}
      />
      <SegmentedControl
        label={t('review.save.title')}
        options={claimKindSchema.options.map(value => ({
          value,
          label: t(`review.save.kinds.${value}`),
        }))}
        value={kind}
        onChange={value => editDraft(() => ({kind: value}))}
      />
      <AppText variant="detail" color="secondaryText">
        {t(`review.save.kindHints.${kind}`)}
      </AppText>
    </>
  );
}
