import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, TextInput, View} from 'react-native';
import PlaceSuggestions from '../../common/PlaceSuggestions';
import {
  colors,
  radius,
  shadows,
  space,
  TOUCH_TARGET,
} from '../../styles/tokens';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import Spinner from '../../ui/Spinner';
import {inputStyle} from '../../ui/TextField';
import {useMapSearch, type MapSearchOptions} from './useMapSearch';

type Props = MapSearchOptions & {
  /** Shown under the field while no suggestions are. */
  children: ReactNode;
};

const MapSearch = ({children, ...options}: Props) => {
  const {t} = useTranslation(['map', 'common', 'listing']);
  const search = useMapSearch(options);

  const handleClear = () => {
    search.handleChange('');
    search.input.current?.focus();
  };

  return (
    <>
      {search.isOpen && (
        <Pressable
          role="button"
          aria-label={t('common:close')}
          onPress={search.handleClose}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.field}>
        <View style={styles.leading}>
          {search.suggestions.isSearching ? (
            <Spinner />
          ) : (
            <Icon name="magnify" color="muted" />
          )}
        </View>
        <TextInput
          ref={search.input}
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.muted}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          value={search.text}
          onChangeText={search.handleChange}
          onFocus={search.handleFocus}
          onSubmitEditing={search.handleSubmit}
          style={inputStyle}
        />
        {!!search.text && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common:clear')}
            onPress={handleClear}
          />
        )}
      </View>
      {!search.isOpen && children}
      {search.isOpen &&
        (search.offersListing ? (
          <Card style={styles.listing}>
            <ListRow
              icon="link-variant"
              label={t('listing:title')}
              detail={t('search.listingDetail')}
              onPress={search.handleListing}
              isLast
            />
          </Card>
        ) : (
          <PlaceSuggestions
            suggestions={search.suggestions}
            onPick={search.handlePick}
          />
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  leading: {width: TOUCH_TARGET, alignItems: 'center'},
  listing: {paddingVertical: 0},
});

export default MapSearch;
