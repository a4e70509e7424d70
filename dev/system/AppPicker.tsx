import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  AppPickerRequest,
  AppSelection,
} from '../../src/types/screenTime';
import { CapsuleButton } from './CapsuleButton';
import { EntranceView } from './EntranceView';
import { GroupedList, GroupedRow } from './GroupedList';
import {
  createSelection,
  parseSelectionToken,
  PICKER_SECTIONS,
  TOO_MANY_APPS,
  type PickerItem,
} from './pickerItems';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';

function Checkmark({ isChecked }: { isChecked: boolean }) {
  const { tint, onTint, secondaryLabel } = useSystemColors();
  return isChecked ? (
    <View
      style={[styles.checkmark, { backgroundColor: tint, borderColor: tint }]}
    >
      <Check size={14} strokeWidth={3.5} color={onTint} />
    </View>
  ) : (
    <View
      style={[
        styles.checkmark,
        styles.unchecked,
        { borderColor: secondaryLabel },
      ]}
    />
  );
}

interface AppPickerProps {
  request: AppPickerRequest;
  onRespond: (selection: AppSelection | null) => void;
}

export function AppPicker({ request, onRespond }: AppPickerProps) {
  const colors = useSystemColors();
  const insets = useSafeAreaInsets();
  const [checkedIds, setCheckedIds] = useState(() =>
    parseSelectionToken(request.selectionToken),
  );

  function toggleItem(itemId: string) {
    setCheckedIds(ids =>
      ids.includes(itemId) ? ids.filter(id => id !== itemId) : [...ids, itemId],
    );
  }

  function renderRow(item: PickerItem, testID: string) {
    const isChecked = checkedIds.includes(item.id);
    return (
      <GroupedRow
        key={item.id}
        label={item.name}
        artwork={item}
        role="checkbox"
        isChecked={isChecked}
        accessory={<Checkmark isChecked={isChecked} />}
        testID={testID}
        onPress={() => toggleItem(item.id)}
      />
    );
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: insets.top + 10, backgroundColor: colors.scrim },
      ]}
    >
      <EntranceView
        offsetY={120}
        role="dialog"
        aria-label={request.title}
        testID="system-picker"
        style={[styles.sheet, { backgroundColor: colors.sheet }]}
      >
        <View style={styles.toolbar}>
          <CapsuleButton
            label={request.cancelLabel}
            testID="system-picker-cancel"
            style={styles.toolbarButton}
            onPress={() => onRespond(null)}
          />
          <SystemText variant="headline" numberOfLines={1} style={styles.title}>
            {request.title}
          </SystemText>
          <CapsuleButton
            label={request.doneLabel}
            isProminent
            testID="system-picker-done"
            style={styles.toolbarButton}
            onPress={() => onRespond(createSelection(checkedIds))}
          />
        </View>
        <ScrollView
          contentContainerStyle={[
            styles.sections,
            { paddingBottom: insets.bottom + 20 },
          ]}
        >
          {PICKER_SECTIONS.map(({ title, items }) => (
            <GroupedList key={title} title={title}>
              {items.map(item => renderRow(item, 'system-picker-item'))}
            </GroupedList>
          ))}
          <GroupedList title="Simulator Only">
            {renderRow(TOO_MANY_APPS, 'system-picker-too-many')}
          </GroupedList>
        </ScrollView>
      </EntranceView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, borderTopLeftRadius: 38, borderTopRightRadius: 38 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 16 },
  toolbarButton: { minWidth: 86 },
  title: { flex: 1, textAlign: 'center' },
  sections: { gap: 22, paddingHorizontal: 16, paddingTop: 4 },
  checkmark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
  },
  unchecked: { opacity: 0.45 },
});
