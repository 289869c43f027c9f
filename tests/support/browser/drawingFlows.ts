import { expect, type Locator } from '@playwright/test';

import type { CoordinatePair } from '../../../src/utils/positions';
import type { Phone } from './Phone';

export function getReadout(phone: Phone): Locator {
  return phone.page.getByTestId('drawing-readout').filter({ visible: true }).last();
}

/** Goes from the map to an empty drawing on the layer named `layerName`. */
export async function startDrawing(phone: Phone, layerName: string): Promise<void> {
  await phone.tapButton(phone.t('map.toolbar.add'));
  await phone.page.getByTestId('layer-chooser').getByRole('button', { name: layerName }).click();
  await expect(getReadout(phone)).toBeVisible();
}

export async function startMeasuring(phone: Phone): Promise<void> {
  await phone.tapButton(phone.t('map.layers.open'));
  await phone.tapButton(new RegExp(phone.t('tools.measure')));
  await expect(getReadout(phone)).toBeVisible();
}

/** Taps each position, waiting for the readout to show the change before the next tap. */
export async function tapVertices(phone: Phone, ...positions: CoordinatePair[]): Promise<void> {
  for (const position of positions) {
    const previousText = (await getReadout(phone).textContent()) ?? '';
    await phone.tapCoordinate(position);
    await expect(getReadout(phone)).not.toHaveText(previousText);
  }
}

/** Goes from the map to the form of a new object with the given vertices. */
export async function drawObject(phone: Phone, layerName: string, ...positions: CoordinatePair[]): Promise<void> {
  await startDrawing(phone, layerName);
  await tapVertices(phone, ...positions);
  await finishDrawing(phone);
}

export async function finishDrawing(phone: Phone): Promise<void> {
  await phone.tapButton(phone.t('drawing.finish'));
  await expect(phone.getButton(phone.t('form.save'))).toBeVisible();
}

export async function toggleDrawingOption(phone: Phone, option: 'snapping' | 'averaging'): Promise<void> {
  await phone.tapButton(phone.t('drawing.tools.title'));
  await phone.page.getByRole('switch', { name: phone.t(`drawing.tools.${option}`) }).click();
  await phone.tapButton(phone.t('common.close'));
}

export async function selectDrawingTool(phone: Phone, tool: 'add' | 'record' | 'edit'): Promise<void> {
  await phone.tapButton(phone.t('drawing.tools.title'));
  await phone.tapButton(new RegExp(phone.t(`drawing.tools.${tool}`)));
}

/** Moves the GPS through `positions` while a track is recorded, waiting for each vertex. */
export async function walkTrack(phone: Phone, ...positions: CoordinatePair[]): Promise<void> {
  for (const position of positions) {
    const previousText = (await getReadout(phone).textContent()) ?? '';
    await phone.setGpsFix(position);
    await expect(getReadout(phone)).not.toHaveText(previousText);
  }
  await phone.waitUntilSettled();
}
