import {LAYERS} from '@lopin/domain/layers';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {layerToggled, mapTypeChosen} from '../../redux/preferencesSlice';
import BottomSheet from '../../ui/BottomSheet';
import IconButton from '../../ui/IconButton';
import Segments from '../../ui/Segments';
import LayerRow from './LayerRow';

const LayerButton = () => {
  const {t} = useTranslation('map');
  const dispatch = useAppDispatch();
  const layers = useAppSelector(state => state.preferences.layers);
  const mapType = useAppSelector(state => state.preferences.mapType);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        isFloating
        icon="layers-outline"
        label={t('layers.title')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('layers.title')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}>
        <View>
          <Segments
            label={t('layers.base')}
            options={[
              {value: 'plain', label: t('layers.plain'), icon: 'map-outline'},
              {
                value: 'aerial',
                label: t('layers.aerial'),
                icon: 'satellite-variant',
              },
            ]}
            value={mapType}
            onChange={type => dispatch(mapTypeChosen(type))}
          />
          {LAYERS.map(layer => (
            <LayerRow
              key={layer}
              layer={layer}
              isOn={layers.includes(layer)}
              onToggle={() => dispatch(layerToggled(layer))}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
};

export default memo(LayerButton);
