import { useLayoutEffect } from 'react';

import type { InputPipeline } from '@/domain/input/inputPipeline';
import { type Rect, scaleRect } from '@/domain/input/pictureMapping';
import { createSubscriptions } from '@/domain/subscriptions';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

const BASELINE_DENSITY_DPI = 160;
const MM_PER_INCH = 25.4;

interface Options {
  viewWidthDp: number;
  pictureRectDp: Rect;
  /** Reports hover even when the Hover cursor option is off. */
  isHoverForced?: boolean;
}

/** Keeps `pipeline` configured from the layout, display and preferences. Releases it on unmount. */
export function usePipelineSettings(
  pipeline: InputPipeline,
  { viewWidthDp, pictureRectDp, isHoverForced = false }: Options,
): void {
  const { device } = useServices();
  const { preferences } = useStores();

  useLayoutEffect(() => {
    function updateSettings(): void {
      const { densityDpi, physicalDpi } = device.getDisplayMetrics();
      const { pressureCurve, hoverCursor, palmRejection } = preferences.getState().preferences;
      const pixelsPerDp = densityDpi / BASELINE_DENSITY_DPI;
      pipeline.configure({
        pictureRectPx: scaleRect(pictureRectDp, pixelsPerDp),
        viewWidthPx: viewWidthDp * pixelsPerDp,
        pixelsPerMm: physicalDpi / MM_PER_INCH,
        pressureCurve,
        hoverCursor: hoverCursor || isHoverForced,
        palmRejection,
      });
    }
    updateSettings();
    const subscriptions = createSubscriptions(
      preferences.subscribe(updateSettings),
      device.on('displayChanged', updateSettings),
    );
    return subscriptions.clear;
  }, [pipeline, device, preferences, viewWidthDp, pictureRectDp, isHoverForced]);

  useLayoutEffect(() => () => pipeline.release(), [pipeline]);
}
