import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {NoCoordinatesError} from '../../../src/capture/draftEdits';
import {InputLimitError} from '../../../src/coordinates';
import {Button} from '../../common/Button';
import {Sheet} from '../../common/Sheet';
import {TextField} from '../../common/TextField';

interface Props {
  isVisible: boolean;
  /** Rejects the text by throwing InputLimitError or NoCoordinatesError. */
  onSubmit: (text: string) => void;
  onClose: () => void;
  onHidden?: () => void;
}

export function PasteSheet({onSubmit, ...sheetProps}: Props) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(value: string) {
    setText(value);
    setErrorMessage(undefined);
  }

  function submitText() {
    try {
      onSubmit(text);
      changeText('');
      sheetProps.onClose();
    } catch (error) {
      // On a small phone the keyboard leaves no room for the error.
      Keyboard.dismiss();
      const isRejection =
        error instanceof InputLimitError || error instanceof NoCoordinatesError;
      setErrorMessage(
        t(isRejection ? `capture.paste.${error.code}` : 'common.actionFailed'),
      );
    }
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('capture.paste.title')}
      footer={
        <Button
          label={t('capture.paste.submit')}
          isDisabled={text.trim() === ''}
          onPress={submitText}
        />
      }>
      <TextField
        multiline
        label={t('capture.paste.label')}
        placeholder={t('capture.paste.placeholder')}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        error={errorMessage}
      />
    </Sheet>
  );
}
