import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '../../../contexts/ThemeContext';
import type { OptionPickerProps } from '../../../services/device/pickers';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

function IosOptionPicker({
  title,
  labels,
  selectedIndex,
  onConfirm,
  onDismiss,
}: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [wheelIndex, setWheelIndex] = useState(Math.max(selectedIndex, 0));
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(wheelIndex)} />}
    >
      <Picker
        accessibilityLabel={title}
        selectedValue={String(wheelIndex)}
        onValueChange={(_value, index) => setWheelIndex(index)}
        itemStyle={{ color: colors.text }}
      >
        {labels.map((label, index) => (
          <Picker.Item key={index} label={label} value={String(index)} />
        ))}
      </Picker>
    </Sheet>
  );
}

/**
 * Android's dialog belongs to a spinner view, which stays invisible here. The view stays mounted
 * after the dialog closes, because the selection event can arrive after `onBlur`.
 */
function AndroidOptionPicker({
  isOpen,
  title,
  labels,
  selectedIndex,
  onConfirm,
  onDismiss,
}: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  const picker = useRef<Picker<number>>(null);
  useEffect(() => {
    if (isOpen) picker.current?.focus();
  }, [isOpen]);

  return (
    <Picker
      ref={picker}
      importantForAccessibility="no-hide-descendants"
      prompt={title}
      selectedValue={selectedIndex}
      onValueChange={(index) => onConfirm(index)}
      onBlur={onDismiss}
      style={styles.spinner}
    >
      {/* A spinner always has a selection, and reports no event when that one is chosen again. */}
      <Picker.Item label={t('common.form.choose')} value={-1} enabled={false} />
      {labels.map((label, index) => (
        <Picker.Item key={index} label={label} value={index} />
      ))}
    </Picker>
  );
}

export function NativeOptionPicker(props: OptionPickerProps): ReactNode {
  if (Platform.OS === 'android') return <AndroidOptionPicker {...props} />;
  return props.isOpen && <IosOptionPicker {...props} />;
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
