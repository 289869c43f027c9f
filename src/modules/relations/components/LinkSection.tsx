import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../config/theme';
import { Button, Card, FieldLabel, IconButton } from '../../common/components';
import { useFormat } from '../../common/hooks/useFormat';
import ObjectRow from '../../objects/components/ObjectRow';
import { getObjectTitle } from '../../objects/utils/getObjectTitle';
import type { FormLink } from '../hooks/useFormLinks';

interface LinkSectionProps {
  links: FormLink[];
  /** False for a layer without relation targets. Links that other layers made to its objects still show. */
  canLink: boolean;
  onLink: () => void;
  onUnlink: (link: FormLink) => void;
}

export default function LinkSection({ links, canLink, onLink, onUnlink }: LinkSectionProps) {
  const { t } = useTranslation();
  const format = useFormat();

  if (!canLink && links.length === 0) return null;
  return (
    <View style={styles.section}>
      <FieldLabel label={t('relations.title')} />
      {links.map((link) => (
        <Card key={link.object.localId} style={styles.card}>
          <ObjectRow
            layer={link.layer}
            attributes={link.object.attributes}
            trailing={
              <IconButton
                icon="link-off"
                color={colors.textSecondary}
                label={t('relations.unlink', { title: getObjectTitle(link.layer, link.object.attributes, format, t) })}
                onPress={() => onUnlink(link)}
              />
            }
          />
        </Card>
      ))}
      {canLink && <Button variant="tonal" isCompact icon="link" label={t('relations.link')} onPress={onLink} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
});
