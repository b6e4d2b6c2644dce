import 'leaflet/dist/leaflet.css';
import type { MapMarker, MapProps } from '@kitesurf/app/device/device';
import { getViewBounds, type Point } from '@kitesurf/domain/geo';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

const LONG_PRESS_MS = 500;

function toPoint(latLng: Leaflet.LatLng): Point {
  const { lat, lng } = latLng.wrap();
  return { lat, lng };
}

function createMarker({ lat, lng, title, label, color }: MapMarker): Leaflet.Marker {
  const html = Object.assign(document.createElement('div'), {
    className: 'marker',
    textContent: label,
    ariaHidden: 'true',
  });
  html.style.background = color;
  return Leaflet.marker(
    { lat, lng },
    { title, icon: Leaflet.divIcon({ html, className: '', iconSize: [40, 40] }) },
  );
}

/** Leaflet reports a long press only for touch, and only in some browsers. */
function watchLongPress(map: Leaflet.Map, onLongPress: (point: Point) => void): void {
  let timer: number | undefined;
  const cancelTimer = (): void => clearTimeout(timer);
  map.getContainer().addEventListener('pointerdown', (event) => {
    cancelTimer();
    timer = window.setTimeout(
      () => onLongPress(toPoint(map.mouseEventToLatLng(event))),
      LONG_PRESS_MS,
    );
  });
  map.getContainer().addEventListener('pointerup', cancelTimer);
  map.on('movestart unload', cancelTimer);
}

/** Coastlines from a bundled atlas, so that it needs no tile server. */
export function BrowserMap(props: MapProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [markerLayer] = useState(() => Leaflet.layerGroup());
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return undefined;
    const { center, spanDegrees, isStatic } = getProps();
    const map = Leaflet.map(container, {
      center,
      zoom: Math.log2(540 / spanDegrees),
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      dragging: !isStatic,
      scrollWheelZoom: !isStatic,
      layers: [markerLayer],
    });
    const land = Leaflet.geoJSON(null, {
      interactive: false,
      style: { className: 'land', weight: 1, fillOpacity: 1 },
    }).addTo(map);
    void import('./land').then(({ LAND }) => land.addData(LAND));

    watchLongPress(map, (point) => getProps().onLongPress?.(point));
    map.on('click', ({ latlng }) => getProps().onPress?.(toPoint(latlng)));
    map.on('moveend', () => {
      const bounds = map.getBounds();
      getProps().onBoundsChange?.(
        getViewBounds(
          toPoint(bounds.getCenter()),
          bounds.getNorth() - bounds.getSouth(),
          bounds.getEast() - bounds.getWest(),
        ),
      );
    });
    // A covered screen has no size, and resizing to that would lose the view.
    const observer = new ResizeObserver(() => container.clientWidth > 0 && map.invalidateSize());
    observer.observe(container);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, [markerLayer]);

  const markersJson = JSON.stringify(props.markers);
  useEffect(() => {
    markerLayer.clearLayers();
    for (const marker of getProps().markers) {
      createMarker(marker)
        .on('click', () => getProps().onMarkerPress?.(marker.id))
        .addTo(markerLayer);
    }
  }, [markerLayer, markersJson]);

  return <div ref={containerRef} className="map" />;
}
