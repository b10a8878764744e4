import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  Marker,
  RasterSource,
} from '@maplibre/maplibre-react-native';
import type {
  CameraRef,
  MapRef,
  PressEvent,
  ViewState,
  ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {memo, useEffect, useRef, useState} from 'react';
import type {NativeSyntheticEvent} from 'react-native';
import {
  CAMERA_ANIMATION_MS,
  MAX_CAMERA_ZOOM,
  toCameraOptions,
  toLngLat,
} from '../../../src/map/camera';
import {BASE_STYLE} from '../../common/map/mapStyle';
import type {MapViewProps, Overlay} from '../../common/map/mapViewProps';

/** Memoized, because GeoJSONSource serializes its data on every render. */
const OverlaySource = memo(function OverlaySourceView({
  id,
  data,
  layers,
}: Overlay) {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function PhoneMapView({
  tileLayers,
  overlays,
  annotations,
  initialCamera,
  cameraUpdate,
  isInteractive,
  onRegionChange,
  onUserGesture,
  onPress,
}: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  // setStop() throws until the native map exists.
  useEffect(() => {
    if (isLoaded && cameraUpdate) {
      void cameraRef.current?.setStop({
        ...toCameraOptions(cameraUpdate),
        duration: CAMERA_ANIMATION_MS,
        easing: 'ease',
      });
    }
  }, [isLoaded, cameraUpdate]);

  function reportRegion({
    center: [lng, lat],
    zoom,
    bearing,
    pitch,
    bounds,
  }: ViewState) {
    onRegionChange({
      center: {lat, lng},
      zoom,
      bearingDeg: bearing,
      pitchDeg: pitch,
      bounds,
    });
  }

  function handleRegionEvent({
    nativeEvent,
  }: NativeSyntheticEvent<ViewStateChangeEvent>) {
    reportRegion(nativeEvent);
  }

  function handlePress(event: NativeSyntheticEvent<PressEvent>) {
    // A marker's event would bubble to the map and count as a second tap.
    event.stopPropagation();
    const [lng, lat] = event.nativeEvent.lngLat;
    onPress?.({lat, lng});
  }

  function handleLoad() {
    setIsLoaded(true);
    void mapRef.current?.getViewState().then(reportRegion);
  }

  return (
    <Map
      ref={mapRef}
      mapStyle={BASE_STYLE}
      // A SurfaceView ignores rounded corners and lags inside a scroll view.
      androidView={isInteractive ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handleLoad}
      onRegionWillChange={({nativeEvent}) =>
        nativeEvent.userInteraction && onUserGesture?.()
      }
      onRegionIsChanging={handleRegionEvent}
      onRegionDidChange={handleRegionEvent}
      onPress={handlePress}>
      <Camera
        ref={cameraRef}
        initialViewState={toCameraOptions(initialCamera)}
        maxZoom={MAX_CAMERA_ZOOM}
      />
      {tileLayers.map(({id, source, layer, beforeId}) => (
        <RasterSource key={id} id={id} {...source}>
          <Layer {...layer} beforeId={beforeId} />
        </RasterSource>
      ))}
      {overlays.map(overlay => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
      {annotations.map(({id, position, element}) => (
        <Marker
          key={id}
          id={id}
          lngLat={toLngLat(position)}
          anchor="bottom"
          // On Android a marker consumes the tap, and reports where it was.
          onPress={handlePress}>
          {element}
        </Marker>
      ))}
    </Map>
  );
}
