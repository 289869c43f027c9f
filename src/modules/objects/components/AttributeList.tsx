import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import type { FeatureObject, Layer } from '../../../types/domain';
import { AppText } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { getActiveFields } from '../utils/attributeValidation';
import { describePlacement } from '../utils/describeGeometry';
import { formatAttributeValue } from '../utils/formatAttributeValue';

interface AttributeListProps {
  layer: Layer;
  object: FeatureObject;
}

/** An object's values, then its geometry. The title field is left to the heading unless it is empty. */
export default function AttributeList({ layer, object }: AttributeListProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View>
      {getActiveFields(layer.fields).map((field) => {
        const value = formatAttributeValue(field, object.attributes[field.key], format, t);
        if (field.key === layer.titleField && value !== null) return null;
        return <AttributeRow key={field.key} label={field.label[format.language]} value={value} />;
      })}
      <AttributeRow label={t('objects.geometry')} value={describePlacement(object, format, t)} />
    </View>
  );
}

interface AttributeRowProps {
  label: string;
  value: string | null;
}

function AttributeRow({ label, value }: AttributeRowProps) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <AppText variant="detail" color={colors.textSecondary} style={styles.text}>
        {label}
      </AppText>
      {value === null ? (
        <AppText variant="detail" color={colors.textSecondary} style={styles.noValue}>
          {t('objects.noValue')}
        </AppText>
      ) : (
        <AppText variant="bodyStrong" style={styles.text}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps under it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flexShrink: 1 },
  noValue: { fontStyle: 'italic' },
});
