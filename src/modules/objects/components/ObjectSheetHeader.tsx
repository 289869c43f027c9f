import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import type { FeatureObject, Layer } from '../../../types/domain';
import { AppText, SyncStateBadge } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { formatGeometryMeasure } from '../utils/describeGeometry';
import LayerIcon from './LayerIcon';

interface ObjectSheetHeaderProps {
  title: string;
  object: FeatureObject;
  layer: Layer;
}

export default function ObjectSheetHeader({ title, object, layer }: ObjectSheetHeaderProps) {
  const format = useFormat();

  return (
    <View style={styles.header}>
      <LayerIcon layer={layer} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <SyncStateBadge syncState={object.syncState} />
        </View>
        <AppText variant="detail" color={colors.textSecondary}>
          {`${layer.name} · ${formatGeometryMeasure(object.geometry, format)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
