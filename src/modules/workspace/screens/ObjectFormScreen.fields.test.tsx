import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform, ScrollView, View } from 'react-native';

import { buildServerObject, HYDRANTS } from '../../../../tests/support/apiBuilders';
import {
  buildLayersWithFields,
  listPendingObjects,
  renderEditForm,
  renderNewForm,
  saveAndListPendingObjects,
} from '../../../../tests/support/renderForm';
import { createTestApp } from '../../../../tests/support/renderScreen';
import { buildField } from '../../../../tests/support/server/testLayers';
import { pressButton, pressRadio, typeText } from '../../../../tests/support/userActions';
import { getToday } from '../../objects/utils/attributeDefaults';
import * as fieldMessages from '../../objects/utils/fieldMessages';

const kind = buildField('kind', 'Kind', 'choice', {
  options: ['pillar', 'wall'],
  optionLabels: { wall: { it: 'A parete', en: 'On a wall' } },
});

async function openNewForm(...fields) {
  const app = await createTestApp({ layers: buildLayersWithFields(fields) });
  await renderNewForm(app);
  return app;
}

async function openEditForm(attributes, ...fields) {
  const object = buildServerObject({ attributes });
  const app = await createTestApp({ layers: buildLayersWithFields(fields), objects: [object] });
  await renderEditForm(app, object.serverId);
  return app;
}

async function saveAttributes(app) {
  const [object] = await saveAndListPendingObjects(app);
  return object.attributes;
}

afterEach(() => jest.restoreAllMocks());

test('blocks saving while a required field is empty', async () => {
  const app = await openNewForm(buildField('code', 'Code', 'text', { required: true }));

  await pressButton('Save');

  expect(screen.getByText('Fill in this field.')).toBeVisible();
  expect(await listPendingObjects(app)).toEqual([]);
});

test('removes an error as soon as the value is corrected', async () => {
  await openNewForm(buildField('code', 'Code', 'text', { required: true }));
  await pressButton('Save');

  await typeText('Code, required', 'H-1');

  expect(screen.queryByText('Fill in this field.')).toBeNull();
});

test('saves a number typed with a decimal comma', async () => {
  const app = await openNewForm(buildField('pressure', 'Pressure', 'number'));

  await typeText('Pressure', '1,5');

  expect(await saveAttributes(app)).toEqual({ pressure: 1.5 });
});

test('refuses a number typed with a thousands separator', async () => {
  await openNewForm(buildField('pressure', 'Pressure', 'number'));

  await typeText('Pressure', '1.234,5');
  await pressButton('Save');

  expect(screen.getByText(/no thousands separator/)).toBeVisible();
});

test('refuses an untouched required boolean', async () => {
  await openNewForm(buildField('open', 'Open', 'boolean', { required: true }));

  await pressButton('Save');

  expect(screen.getByText('Choose Yes or No.')).toBeVisible();
});

test('saves No in a required boolean as false', async () => {
  const app = await openNewForm(buildField('open', 'Open', 'boolean', { required: true }));

  await pressRadio('No');

  expect(await saveAttributes(app)).toEqual({ open: false });
});

test('saves the picked date', async () => {
  const app = await openNewForm(buildField('inspected', 'Inspected', 'date'));

  await pressButton('Inspected');
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'confirm', '2026-03-29'));

  expect(await saveAttributes(app)).toEqual({ inspected: '2026-03-29' });
});

test('fills an empty date with Today', async () => {
  const app = await openNewForm(buildField('inspected', 'Inspected', 'date'));

  await pressButton('Today');

  expect(await saveAttributes(app)).toEqual({ inspected: getToday() });
});

test('saves the value of an option chosen by its label', async () => {
  const app = await openNewForm(kind);

  await pressButton('Kind');
  await pressRadio('On a wall');

  expect(await saveAttributes(app)).toEqual({ kind: 'wall' });
});

test('narrows a long choice list by search', async () => {
  const options = Array.from({ length: 30 }, (_, index) => `Species ${index + 1}`);
  await openNewForm(buildField('species', 'Species', 'choice', { options }));

  await pressButton('Species');
  await typeText('Search', '27');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Species 27');
});

test.each([
  [kind, 'wall'],
  [buildField('open', 'Open', 'boolean'), false],
  [buildField('inspected', 'Inspected', 'date'), '2026-03-29'],
])('saves a cleared $type as null', async (field, value) => {
  const app = await openEditForm({ [field.key]: value }, field);

  await pressButton(`Clear ${field.label.en}`);

  expect(await saveAttributes(app)).toEqual({ [field.key]: null });
});

test('hides an archived field', async () => {
  await openEditForm({ kind: 'wall' }, { ...kind, archived: true });

  expect(screen.queryByText('Kind')).toBeNull();
});

test('keeps the value of an archived field', async () => {
  const app = await openEditForm({ kind: 'wall' }, { ...kind, archived: true }, buildField('code', 'Code', 'text'));

  await typeText('Code', 'H-2');

  expect(await saveAttributes(app)).toEqual({ kind: 'wall', code: 'H-2' });
});

test('shows a removed option as an error on opening', async () => {
  await openEditForm({ kind: 'underground' }, kind);

  expect(await screen.findByText('This option is no longer offered. Choose another.')).toBeVisible();
});

test.each([
  ['integer', 0, 'number-pad'],
  ['number', 0, 'decimal-pad'],
  ['number', -10, Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'],
])('gives a field of type %s with minimum %d the keypad %s', async (type, min, expected) => {
  await openNewForm(buildField('depth', 'Depth', type, { min }));

  expect(screen.getByLabelText('Depth')).toHaveProp('keyboardType', expected);
});

test('scrolls a focused field to the top while the keyboard is open', async () => {
  await openNewForm(buildField('notes', 'Notes', 'text'));
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.mocked(View.prototype.measureLayout).mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 480));

  await act(async () => fireEvent(screen.getByLabelText('Notes'), 'focus'));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 480 });
});

test('renders no other field for a keystroke in a form of 50 fields', async () => {
  await openNewForm(...Array.from({ length: 50 }, (_, index) => buildField(`key${index}`, `Field ${index}`, 'text')));
  // Each render of a field computes its hint once.
  const getFieldHint = jest.spyOn(fieldMessages, 'getFieldHint');

  await typeText('Field 7', 'a');
  await typeText('Field 7', 'ab');

  expect(new Set(getFieldHint.mock.calls.map(([field]) => field.key))).toEqual(new Set(['key7']));
});

test('renders no field again when an unchanged layer is read after the form has opened', async () => {
  const app = await createTestApp();
  const layer = await app.services.layers.get(HYDRANTS.id);
  let resolveLayer;
  const secondRead = new Promise((resolve) => (resolveLayer = resolve));
  jest.spyOn(app.services.layers, 'get').mockResolvedValueOnce(layer).mockReturnValue(secondRead);
  await renderNewForm(app);
  await typeText('Notes', 'a');
  const getFieldHint = jest.spyOn(fieldMessages, 'getFieldHint').mockClear();

  await act(async () => resolveLayer(JSON.parse(JSON.stringify(layer))));
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));

  expect(getFieldHint).not.toHaveBeenCalled();
});

test('renders no other field for a keystroke that corrects an error', async () => {
  await openNewForm(buildField('code', 'Code', 'text', { required: true }), { ...kind, required: true });
  await pressButton('Save');
  const getFieldHint = jest.spyOn(fieldMessages, 'getFieldHint');

  await typeText('Code, required', 'H');

  expect(new Set(getFieldHint.mock.calls.map(([field]) => field.key))).toEqual(new Set(['code']));
});
