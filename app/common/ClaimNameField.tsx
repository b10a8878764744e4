import {useTranslation} from 'react-i18next';
import {claimNameSchema, MAX_NAME_LENGTH} from '../../src/claims/claim';
import {TextField} from './TextField';

interface Props {
  name: string;
  onChange: (name: string) => void;
  /** An empty name is an error only after the user has tried to save. */
  wasSubmitted: boolean;
}

export function isValidClaimName(name: string): boolean {
  return claimNameSchema.safeParse(name).success;
}

export function ClaimNameField({name, onChange, wasSubmitted}: Props) {
  const {t} = useTranslation();
  const hasError =
    !isValidClaimName(name) && (wasSubmitted || name.trim() !== '');
  return (
    <TextField
      label={t('common.name')}
      value={name}
      onChangeText={onChange}
      returnKeyType="done"
      error={
        hasError ? t('common.nameInvalid', {max: MAX_NAME_LENGTH}) : undefined
      }
    />
  );
}
