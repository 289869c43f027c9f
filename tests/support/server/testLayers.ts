export const TEST_CENTER: [number, number] = [11.1, 46.05];
/** About 300 by 330 metres around `TEST_CENTER`, so that a download takes few tiles. */
export const TEST_EXTENT = [11.098, 46.0485, 11.102, 46.0515];

/** Returns a field in the format of a project file, labelled `label` in both languages. */
export function buildField(key: string, label: string, type: string, options: object = {}) {
  return { key, label: { it: label, en: label }, type, ...options };
}

/** Returns one layer of each geometry type, in the format of a project file. */
export function buildTestLayers() {
  const codeField = buildField('code', 'Code', 'text', { required: true, maxLength: 20 });
  return [
    {
      key: 'hydrants',
      name: 'Hydrants',
      geometryType: 'point',
      color: 'red',
      titleField: 'code',
      relationTargets: ['hydrants', 'pipes'],
      fields: [
        { ...codeField },
        buildField('kind', 'Kind', 'choice', { options: ['pillar', 'underground', 'wall'] }),
        buildField('pressure', 'Pressure', 'number', { min: 0, max: 16 }),
        buildField('couplings', 'Couplings', 'integer', { min: 0, max: 4 }),
        buildField('inspected', 'Inspected', 'date'),
        buildField('accessible', 'Accessible', 'boolean'),
        buildField('notes', 'Notes', 'text'),
      ],
    },
    { key: 'pipes', name: 'Pipes', geometryType: 'line', color: 'teal', titleField: 'code', fields: [{ ...codeField }] },
    { key: 'zones', name: 'Zones', geometryType: 'polygon', color: 'green', titleField: 'code', fields: [{ ...codeField }] },
  ];
}
