import {Marker} from 'maplibre-gl';
import type {AddLayerObject, GeoJSONSource, Map} from 'maplibre-gl';
import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import type {
  MapAnnotation,
  Overlay,
  TileLayer,
} from '../../../app/common/map/mapViewProps';
import {toLngLat} from '../../../src/map/camera';

// Layout effects are cleaned up before the passive effect that removes the map.

export function TileLayerSource({
  map,
  id,
  source,
  layer,
  beforeId,
}: TileLayer & {map: Map}) {
  const addToMap = useEffectEvent(() => {
    map.addSource(id, {type: 'raster', ...source});
    map.addLayer(layer as AddLayerObject, beforeId);
  });
  useLayoutEffect(() => {
    addToMap();
    return () => {
      map.removeLayer(id).removeSource(id);
    };
  }, [map, id]);
  return null;
}

export function OverlaySource({map, id, data, layers}: Overlay & {map: Map}) {
  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      void source.setData(data);
    } else {
      map.addSource(id, {type: 'geojson', data});
      layers.forEach(layer => map.addLayer(layer as AddLayerObject));
    }
  }, [map, id, data, layers]);
  return null;
}

export function AnnotationMarker({
  map,
  position,
  element,
}: MapAnnotation & {map: Map}) {
  const [container] = useState(() => document.createElement('div'));
  useLayoutEffect(() => {
    container.style.pointerEvents = 'none';
    const marker = new Marker({element: container, anchor: 'bottom'})
      .setLngLat(toLngLat(position))
      .addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, container, position]);
  return createPortal(element, container);
}
