import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import type { Layer } from '../../../types/domain';
import { AppText, Button, Card } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import type { PlacedGeometry } from '../types/objectForm';
import { describePlacement, formatGeometryMeasure } from '../utils/describeGeometry';
import LayerIcon from './LayerIcon';

interface GeometryCardProps {
  layer: Layer;
  placement: PlacedGeometry;
  onEdit: () => void;
}

export default function GeometryCard({ layer, placement, onEdit }: GeometryCardProps) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card style={styles.card}>
      <LayerIcon layer={layer} size={36} />
      <View style={styles.texts}>
        <AppText variant="label">{formatGeometryMeasure(placement.geometry, format)}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {describePlacement(placement, format, t)}
        </AppText>
      </View>
      <Button variant="text" isCompact label={t(`form.editGeometry.${layer.geometryType}`)} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
});
