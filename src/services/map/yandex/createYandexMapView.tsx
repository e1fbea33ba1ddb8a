import type { ReactNode } from 'react';
import { YamapInstance } from 'react-native-yamap-plus';
import { create } from 'zustand';

import type { CrashReporter } from '../../types';
import { MapFrame } from '../MapFrame';
import { GridBackdrop, GridMapView } from '../svg/GridMapView';
import { SvgMap } from '../svg/SvgMap';
import type { MapView, MapViewProps } from '../types';
import { useMapState } from '../useMapState';
import { YandexMap } from './YandexMap';

/** Without `apiKey`, or if MapKit fails to start, the returned map draws its overlays on a blank grid. */
export function createYandexMapView(apiKey: string | undefined, crashReporter: CrashReporter): MapView {
  if (!apiKey) return GridMapView;

  const useMapKitStatus = create<'starting' | 'ready' | 'failed'>(() => 'starting');
  YamapInstance.init(apiKey).then(
    () => useMapKitStatus.setState('ready'),
    (error: unknown) => {
      crashReporter.reportError(error);
      useMapKitStatus.setState('failed');
    },
  );

  return function YandexMapView({ ref, ...props }: MapViewProps): ReactNode {
    const state = useMapState({ ...props, ref });
    const status = useMapKitStatus();
    if (status === 'failed') return <SvgMap {...props} state={state} Backdrop={GridBackdrop} />;
    return (
      <MapFrame state={state} isInteractive={props.isInteractive} style={props.style}>
        {status === 'ready' && <YandexMap {...props} state={state} />}
      </MapFrame>
    );
  };
}
