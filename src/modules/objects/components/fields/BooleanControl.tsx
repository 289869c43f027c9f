import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../common/components';
import ClearButton from './ClearButton';
import type { FieldControlProps } from './types';

/** Yes and No as two segments, because a switch cannot tell No from unanswered. */
export default function BooleanControl({ field, label, input, hasError, onChange }: FieldControlProps) {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('objects.yes') },
    { value: false, label: t('objects.no') },
  ];

  return (
    <View style={styles.row}>
      <View style={styles.segments}>
        <SegmentedControl label={label} options={options} value={input} hasError={hasError} onChange={onChange} />
      </View>
      {!field.required && input !== null && <ClearButton fieldLabel={label} onPress={() => onChange(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  segments: { flex: 1 },
});
