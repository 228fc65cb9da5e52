import 'leaflet/dist/leaflet.css';

import type { Today } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Box, ColorSwatch, Group } from '@mantine/core';
import {
  circleMarker,
  control,
  latLngBounds,
  layerGroup,
  map,
  tileLayer,
  type Map as LeafletMap,
} from 'leaflet';
import { useEffect, useRef, type ReactNode } from 'react';

import { useWho } from '../../api/hooks.ts';
import { SERIES } from '../../theme.ts';
import { Empty } from '../../ui/page.tsx';

const MAX_ZOOM = 19;
/** The share of places at each edge that the first view leaves out, since a wild fix can be anywhere. */
const STRAY_SHARE = 0.01;

function colourOf({ instructions }: Today, instructionId: string): string | undefined {
  return SERIES[
    instructions.findIndex(({ instruction }) => instruction.id === instructionId) % SERIES.length
  ];
}

function boundsOf(places: Today['places']): ReturnType<typeof latLngBounds> {
  const strays = Math.floor(places.length * STRAY_SHARE);
  const [lats, lons] = [
    places.map(({ lat }) => lat).sort((a, b) => a - b),
    places.map(({ lon }) => lon).sort((a, b) => a - b),
  ];
  return latLngBounds(
    [lats[strays] ?? 0, lons[strays] ?? 0],
    [lats.at(-1 - strays) ?? 0, lons.at(-1 - strays) ?? 0],
  ).pad(0.08);
}

function Canvas(today: Today): ReactNode {
  const { t } = useLingui();
  const { mapTiles } = useWho();
  const element = useRef<HTMLDivElement>(null);
  const drawn = useRef<{ map: LeafletMap; wasMoved: boolean }>(null);

  useEffect(() => {
    if (element.current === null) return;
    const options = {
      preferCanvas: true,
      zoomControl: false,
      attributionControl: false,
      scrollWheelZoom: false,
      zoomSnap: 0.25,
      maxZoom: MAX_ZOOM,
    };
    const view = { map: map(element.current, options), wasMoved: false };
    control
      .zoom({ position: 'bottomright', zoomInTitle: t`Zoom in`, zoomOutTitle: t`Zoom out` })
      .addTo(view.map);
    control.scale({ imperial: false }).addTo(view.map);
    if (mapTiles !== null) tileLayer(mapTiles, { maxZoom: MAX_ZOOM }).addTo(view.map);
    element.current.onpointerdown = () => (view.wasMoved = true);
    drawn.current = view;
    return () => void view.map.remove();
  }, [mapTiles, t]);

  useEffect(() => {
    const view = drawn.current;
    if (view === null) return;
    if (!view.wasMoved) view.map.fitBounds(boundsOf(today.places), { animate: false });
    const dots = today.places.map(({ lat, lon, instructionId }) =>
      circleMarker([lat, lon], {
        radius: 2.5,
        stroke: false,
        fillOpacity: 0.6,
        color: colourOf(today, instructionId),
        interactive: false,
      }),
    );
    const layer = layerGroup(dots).addTo(view.map);
    return () => void layer.remove();
  }, [today, t]);

  return (
    <Box
      ref={element}
      role="group"
      aria-label={t`Where the bags were picked`}
      h={210}
      bdrs={10}
      style={{ background: '#eef3ea', zIndex: 0 }}
    />
  );
}

/** Where the bags were picked, to scale. It needs no tiles, and shows them if the server has an address. */
export function BagMap(today: Today): ReactNode {
  const { t } = useLingui();
  if (today.places.length === 0) return <Empty>{t`No bag has a location yet.`}</Empty>;
  return (
    <>
      <Canvas {...today} />
      <Group gap="md" fz={14}>
        {today.instructions.map(({ instruction: { id, blockName } }) => (
          <Group key={id} gap={6}>
            <ColorSwatch size={10} withShadow={false} color={colourOf(today, id) ?? ''} />
            {blockName}
          </Group>
        ))}
      </Group>
    </>
  );
}
