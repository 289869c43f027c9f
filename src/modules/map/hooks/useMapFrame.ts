import { useState } from 'react';
import { Platform, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapMargins } from '../types';

export interface MapFrame {
  margins: MapMargins;
  handlePanelLayout(event: LayoutChangeEvent): void;
}

/**
 * Fits a screen's map above its bottom panel, which must not cover Google's logo or Apple's legal link.
 * `estimatedPanelHeight` applies until the panel is measured, for a map that fits its initial bounds before that.
 */
export function useMapFrame(estimatedPanelHeight = 0): MapFrame {
  const insets = useSafeAreaInsets();
  const [panelHeight, setPanelHeight] = useState(estimatedPanelHeight);

  return {
    // Apple Maps centres its region on the safe area, which would put the reported centre beside the crosshair.
    margins: { marginTop: Platform.OS === 'ios' ? insets.top : 0, marginBottom: panelHeight },
    handlePanelLayout: ({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height),
  };
}
