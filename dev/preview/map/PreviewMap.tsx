import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import PinMark from '../../../app/components/map/PinMark';
import type {MapViewProps} from '../../../app/services/device/MapView';
import type {DevInfo} from '../../tour';
import {API_URL} from '../devApi';
import {attachSurface} from './attachSurface';
import './map.css';

type Props = MapViewProps & {info: DevInfo};

/** Stands in for the platform's map: pan and zoom over a drawn base map. */
const PreviewMap = ({ref, info, ...props}: Props) => {
  const {mapType, tiles, shapes = [], pins = []} = props;
  const baseMap = {
    id: 'base',
    minZoom: 0,
    urlTemplate: `${API_URL}/dev/basemap/${mapType}/{z}/{x}/{y}.png`,
  };
  const scene = {...props, shapes, tiles: [baseMap, ...tiles]};

  const element = useRef<HTMLDivElement>(null);
  const latest = useRef(scene);
  const surface = useRef<ReturnType<typeof attachSurface>>(undefined);

  useLayoutEffect(() => {
    surface.current = attachSurface(
      element.current as HTMLElement,
      () => latest.current,
    );
    return surface.current.detach;
  }, []);
  useLayoutEffect(() => {
    latest.current = scene;
    surface.current?.draw();
  });
  useImperativeHandle(ref, () => ({
    show: bounds => surface.current?.show(bounds),
  }));

  return (
    <div
      ref={element}
      role="group"
      aria-label={props.accessibilityLabel}
      className={`map ${mapType}`}>
      <div className="tiles" />
      <svg aria-hidden />
      {props.showsUser && (
        <div
          className="mark user"
          data-lat={info.home.lat}
          data-lon={info.home.lon}
        />
      )}
      {pins.map(pin => (
        <button
          key={pin.id}
          className="mark"
          data-lat={pin.point.lat}
          data-lon={pin.point.lon}
          aria-label={pin.accessibilityLabel}
          onClick={() => props.onPinPress?.(pin.id)}>
          <PinMark text={pin.text} tone={pin.tone} />
        </button>
      ))}
      {info.data === 'sample' && (
        <span className="watermark">
          {navigator.language.startsWith('fr')
            ? 'Ville fictive'
            : 'Sample town'}
        </span>
      )}
    </div>
  );
};

export default PreviewMap;
