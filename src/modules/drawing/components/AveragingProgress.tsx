import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import type { GpsFix } from '../../../platform/types';
import { Button, KeepAwake, ProgressBar } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import { useUsableGpsFixes } from '../hooks/useUsableGpsFixes';
import { AVERAGED_FIX_COUNT, averageFixes } from '../rules/gpsVertices';
import type { DrawingController } from '../types/drawingController';
import ButtonRow from './ButtonRow';
import ReadoutText from './ReadoutText';

interface AveragingProgressProps {
  controller: DrawingController;
}

/** Collects fixes while it is mounted, then places their average. */
export default function AveragingProgress({ controller }: AveragingProgressProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [fixes, setFixes] = useState<GpsFix[]>([]);

  const placeAverage = (collectedFixes: GpsFix[]): void => {
    controller.setIsAveraging(false);
    controller.placeGpsVertex(averageFixes(collectedFixes));
  };

  useUsableGpsFixes({
    onFix: (fix) => (fixes.length + 1 < AVERAGED_FIX_COUNT ? setFixes([...fixes, fix]) : placeAverage([...fixes, fix])),
    onProblemChange: controller.setRejection,
  });

  const handleCancel = (): void => {
    controller.setIsAveraging(false);
    controller.setRejection(null);
  };

  const details: string[] = [t('drawing.averaging.progress', { completed: fixes.length, total: AVERAGED_FIX_COUNT })];
  if (fixes.length > 0) {
    const accuracy = format.formatLength(averageFixes(fixes).gpsAccuracyMeters);
    details.push(t('drawing.readout.gpsAccuracy', { accuracy }));
  }

  return (
    <View style={styles.content}>
      <KeepAwake />
      <View style={styles.readout}>
        <ReadoutText title={t('drawing.averaging.title')} detail={details.join(' · ')} />
      </View>
      <ProgressBar label={t('drawing.tools.averaging')} completedCount={fixes.length} totalCount={AVERAGED_FIX_COUNT} />
      <ButtonRow>
        <Button variant="neutral" label={t('common.cancel')} onPress={handleCancel} />
        <Button
          icon="check"
          label={t('drawing.averaging.useNow')}
          disabled={fixes.length === 0}
          onPress={() => placeAverage(fixes)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  readout: { flexDirection: 'row' },
});
