import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {changeChoices} from '../../../../src/capture/draftEdits';
import {listZoneOptions} from '../../../../src/coordinates';
import {createTextSearch} from '../../../../src/util/textSearch';
import {AppText} from '../../../common/AppText';
import {ListRow} from '../../../common/ListRow';
import {SearchField} from '../../../common/SearchField';
import {Sheet} from '../../../common/Sheet';
import {Tag} from '../../../common/Tag';
import {useFormatters} from '../../../common/useFormatters';
import {layout} from '../../../styles/layout';
import {formatZoneName} from '../choiceNames';
import type {ReviewSheetProps} from '../reviewProps';
import {useEditDraft} from '../useEditDraft';

/** Mounted only while the sheet is open, because it projects into every zone. */
function ZoneList({
  draft,
  derivation,
  query,
  onClose,
}: ReviewSheetProps & {query: string}) {
  const {t} = useTranslation();
  const {formatCountry} = useFormatters();
  const editDraft = useEditDraft(draft.id);

  const searchZones = useMemo(() => {
    const options = listZoneOptions(draft.table, draft.choices).map(option => ({
      ...option,
      name: formatZoneName(t, option.id),
      country: option.countryCode
        ? formatCountry(option.countryCode)
        : t('review.atSea'),
    }));
    return createTextSearch(
      options,
      ({id, name, country}) => `${id} ${name} ${country}`,
    );
  }, [draft.table, draft.choices, t, formatCountry]);

  function chooseZone(zoneId: string) {
    editDraft(changeChoices({zoneId}));
    onClose();
  }

  return (
    <FlatList
      data={searchZones(query)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.scrollContent}
      ListEmptyComponent={
        <AppText color="secondaryText">{t('review.zone.noMatch')}</AppText>
      }
      renderItem={({item}) => (
        <ListRow
          icon={
            item.id === derivation.zoneId
              ? 'radio-button-on'
              : 'radio-button-off'
          }
          title={item.country}
          detail={item.name}
          accessory={
            item.isLikely && (
              <Tag tone="success" label={t('review.zone.likely')} />
            )
          }
          onPress={() => chooseZone(item.id)}
        />
      )}
    />
  );
}

export function ZoneSheet(props: ReviewSheetProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Sheet
      isVisible={props.isVisible}
      title={t('review.zone.title')}
      onClose={props.onClose}
      list={<ZoneList {...props} query={query} />}>
      <SearchField
        label={t('review.zone.search')}
        query={query}
        onChange={setQuery}
      />
    </Sheet>
  );
}
