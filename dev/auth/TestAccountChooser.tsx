import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, PRESSED_OPACITY, radius, spacing, textStyles, TOUCH_TARGET } from '../../src/config/theme';
import demoAccounts from '../server/demo_accounts.json';
import { useAccountChooser } from './testSignIn';

const KIND_LABELS: Record<string, string> = {
  operator: 'Operator',
  lead: 'Team lead',
  expiredLicence: 'Expired licence',
  noProjects: 'No projects',
};

/** Stands in for Google's account chooser. */
export default function TestAccountChooser() {
  const resolveEmail = useAccountChooser((state) => state.resolveEmail);
  if (!resolveEmail) return null;

  return (
    <Modal transparent animationType="fade" onRequestClose={() => resolveEmail(null)}>
      <View style={styles.backdrop}>
        <View style={styles.card}>
          <Text role="heading" style={styles.title}>
            Choose a test account
          </Text>
          {demoAccounts.map(({ name, email, kind }) => (
            <Pressable
              key={email}
              role="button"
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
              onPress={() => resolveEmail(email)}
            >
              <View style={styles.avatar}>
                <Text style={styles.action}>{name[0]}</Text>
              </View>
              <View>
                <Text style={styles.name}>{name}</Text>
                <Text style={styles.kind}>{KIND_LABELS[kind]}</Text>
              </View>
            </Pressable>
          ))}
          <Pressable role="button" style={styles.cancel} onPress={() => resolveEmail(null)}>
            <Text style={styles.action}>Cancel</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.backdrop },
  card: { padding: spacing.xl, paddingBottom: spacing.sm, borderRadius: radius.sheet, backgroundColor: colors.card },
  title: { ...textStyles.title, marginBottom: spacing.md, color: colors.text },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  name: { ...textStyles.bodyStrong, color: colors.text },
  kind: { ...textStyles.detail, color: colors.textSecondary },
  cancel: { alignSelf: 'flex-end', justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md },
  action: { ...textStyles.bodyStrong, color: colors.accent },
});
