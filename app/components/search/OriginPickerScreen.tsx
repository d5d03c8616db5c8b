import {MAX_QUERY_LENGTH} from '@lopin/domain/limits';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PlaceSuggestions from '../../common/PlaceSuggestions';
import Screen from '../../common/Screen';
import type {MapPin} from '../../services/device/MapView';
import {space} from '../../styles/tokens';
import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import TextField from '../../ui/TextField';
import {FRANCE, townAround} from '../map/framing';
import PlotMap from '../map/PlotMap';
import {useOriginPicker} from './useOriginPicker';

const OriginPickerScreen = () => {
  const {t} = useTranslation('search', {keyPrefix: 'origin'});
  const {origin, locating, ...picker} = useOriginPicker();
  const pin: MapPin | null = origin && {
    id: 'origin',
    point: origin.point,
    tone: 'accent',
    accessibilityLabel: t('title'),
  };

  return (
    <Screen
      title={t('title')}
      footer={
        // Above a keyboard, the suggestions need the room.
        picker.suggestions.places.length === 0 && (
          <>
            <Button
              variant="secondary"
              icon="crosshairs-gps"
              label={t('locate')}
              isBusy={locating === 'busy'}
              onPress={picker.handleLocate}
            />
            <Button
              label={t('confirm')}
              disabled={!origin}
              onPress={picker.handleConfirm}
            />
          </>
        )
      }>
      <TextField
        label={t('field')}
        hint={t('hint')}
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_QUERY_LENGTH}
        value={picker.text}
        onChangeText={picker.handleType}
        style={styles.field}
      />
      <View style={styles.map}>
        <PlotMap
          ref={picker.map}
          accessibilityLabel={t('map')}
          initialBounds={origin ? townAround(origin.point) : FRANCE}
          pins={pin ? [pin] : []}
          onPress={picker.handleTap}
        />
        <View style={styles.overlay}>
          <PlaceSuggestions
            suggestions={picker.suggestions}
            onPick={picker.handlePick}
          />
          {locating === 'unavailable' && (
            <Banner tone="warning" message={t('unavailable')} />
          )}
          {locating === 'denied' && (
            <Banner
              tone="warning"
              message={t('denied')}
              action={{label: t('settings'), onPress: picker.handleSettings}}
            />
          )}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: {paddingHorizontal: space.lg, paddingVertical: space.md},
  map: {flex: 1},
  overlay: {
    position: 'absolute',
    inset: 0,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
});

export default OriginPickerScreen;
