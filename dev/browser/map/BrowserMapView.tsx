import {Map} from 'maplibre-gl';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {BASE_STYLE} from '../../../app/common/map/mapStyle';
import type {MapViewProps} from '../../../app/common/map/mapViewProps';
import type {LatLng} from '../../../src/geo/types';
import {
  CAMERA_ANIMATION_MS,
  MAX_CAMERA_ZOOM,
  toCameraOptions,
} from '../../../src/map/camera';
import type {MapRegion} from '../../../src/map/types';
import './configureMapLibre';
import {AnnotationMarker, OverlaySource, TileLayerSource} from './mapChildren';

const CONTAINER_STYLE = {position: 'absolute', inset: 0} as const;

function getRegion(map: Map): MapRegion {
  const {lat, lng} = map.getCenter();
  const [southWest, northEast] = map.getBounds().toArray();
  return {
    center: {lat, lng},
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    pitchDeg: map.getPitch(),
    bounds: [...southWest, ...northEast],
  };
}

export function BrowserMapView({
  tileLayers,
  overlays,
  annotations,
  cameraUpdate,
  ...props
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<Map | null>(null);

  const reportGesture = useEffectEvent(() => props.onUserGesture?.());
  const reportPress = useEffectEvent(({lat, lng}: LatLng) =>
    props.onPress?.({lat, lng}),
  );
  const reportRegion = useEffectEvent((map: Map) => {
    const region = getRegion(map);
    // Browser tests read the camera from this attribute.
    map.getContainer().dataset.region = JSON.stringify(region);
    props.onRegionChange(region);
  });
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new Map({
        container,
        style: BASE_STYLE,
        ...toCameraOptions(props.initialCamera),
        maxZoom: MAX_CAMERA_ZOOM,
        interactive: props.isInteractive,
        dragRotate: false,
        touchPitch: false,
        attributionControl: false,
      }),
  );

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const map = createMap(containerRef.current);
    map.on('style.load', () => {
      setLoadedMap(map);
      reportRegion(map);
    });
    map.on('move', () => reportRegion(map));
    map.on('movestart', event => event.originalEvent && reportGesture());
    map.on('click', event => reportPress(event.lngLat));
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (cameraUpdate) {
      loadedMap?.easeTo({
        ...toCameraOptions(cameraUpdate),
        duration: CAMERA_ANIMATION_MS,
      });
    }
  }, [loadedMap, cameraUpdate]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {loadedMap && (
        <>
          {tileLayers.map(layer => (
            <TileLayerSource key={layer.id} map={loadedMap} {...layer} />
          ))}
          {overlays.map(overlay => (
            <OverlaySource key={overlay.id} map={loadedMap} {...overlay} />
          ))}
          {annotations.map(annotation => (
            <AnnotationMarker
              key={annotation.id}
              map={loadedMap}
              {...annotation}
            />
          ))}
        </>
      )}
    </div>
  );
}
