import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import { useAppStore } from '../../../store/hooks';
import { Divider, IconAvatar, ListRow, SheetFrame, SwitchRow, type IconName } from '../../common/components';
import { AVERAGED_FIX_COUNT } from '../rules/gpsVertices';
import { listOtherTools, selectTool } from '../rules/sessionOperations';
import type { DrawingViewProps } from '../types/drawingController';
import type { DrawingTool } from '../types/drawingSession';

const TOOL_ICONS: Record<DrawingTool, IconName> = { add: 'add', record: 'directions-walk', edit: 'polyline' };

interface DrawingToolsSheetProps extends DrawingViewProps {
  onClose: () => void;
}

export default function DrawingToolsSheet({ controller, session, onClose }: DrawingToolsSheetProps) {
  const { t } = useTranslation();
  const settings = useAppStore((state) => state.settings);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const isGpsDenied = useAppStore((state) => state.gpsAvailability === 'denied');
  const tools = listOtherTools(session).filter((tool) => tool !== 'record' || !isGpsDenied);

  const handleToolPress = (tool: DrawingTool): void => {
    controller.updateSession((current) => selectTool(current, tool));
    onClose();
  };

  return (
    <SheetFrame title={t('drawing.tools.title')} onClose={onClose}>
      {tools.map((tool) => (
        <View key={tool} style={styles.tool}>
          <ListRow
            leading={<IconAvatar icon={TOOL_ICONS[tool]} />}
            title={t(`drawing.tools.${tool}`)}
            subtitle={t(`drawing.toolHints.${tool}`)}
            onPress={() => handleToolPress(tool)}
          />
        </View>
      ))}
      {tools.length > 0 && <Divider />}
      <SwitchRow
        leading={<IconAvatar icon="center-focus-strong" />}
        title={t('drawing.tools.snapping')}
        subtitle={t('drawing.toolHints.snapping')}
        value={settings.isSnappingEnabled}
        onChange={(isSnappingEnabled) => void updateSettings({ isSnappingEnabled })}
      />
      <SwitchRow
        leading={<IconAvatar icon="satellite-alt" />}
        title={t('drawing.tools.averaging')}
        subtitle={t('drawing.toolHints.averaging', { total: AVERAGED_FIX_COUNT })}
        value={settings.isGpsAveragingEnabled}
        onChange={(isGpsAveragingEnabled) => void updateSettings({ isGpsAveragingEnabled })}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  tool: { paddingVertical: spacing.xs },
});
